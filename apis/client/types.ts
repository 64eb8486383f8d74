import type { Endpoint, EndpointReply, EndpointRequest, FileResponse } from '@/domain/api/endpoint';
import type { DownloadedFile, UploadFile } from '@/lib/files/types';

/** The endpoint's `params`, `query` and `body`, and `file` for an upload. */
export type ApiRequest<E extends Endpoint> = EndpointRequest<E> &
  (E extends { upload: object } ? { file: UploadFile } : unknown);

export type ApiReply<E extends Endpoint> = E['response'] extends FileResponse
  ? DownloadedFile
  : EndpointReply<E>;

/** A request whose endpoint is known only at run time. */
export interface UntypedRequest {
  params?: object;
  query?: object;
  body?: unknown;
  file?: UploadFile;
}

export interface RequestOptions {
  /** Defaults to the current session's token. */
  token?: string;
  idempotencyKey?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** An endpoint definition with the function that calls it. */
export type BoundEndpoint<E extends Endpoint = Endpoint> = E & {
  send: (request: ApiRequest<E>, options?: RequestOptions) => Promise<ApiReply<E>>;
};
