import type { AxiosResponse } from 'axios';

import type { Endpoint, FileResponse } from '@/domain/api/endpoint';
import { problemSchema } from '@/domain/api/problems';
import { ApiError, TransportError } from '@/lib/errors';
import type { DownloadedFile } from '@/lib/files/types';
import { parseJson } from '@/lib/storage/keyValueStorage';

/** The body is text for a JSON endpoint and bytes for a file endpoint. */
export type HttpResponse = AxiosResponse<string | ArrayBuffer>;

export function isFileResponse(response: Endpoint['response']): response is FileResponse {
  return 'contentType' in response;
}

export function getHeader(response: HttpResponse, name: string): string | undefined {
  const value: unknown = response.headers[name];
  return typeof value === 'string' ? value : undefined;
}

function getBodyText({ data }: HttpResponse): string {
  return typeof data === 'string' ? data : new TextDecoder().decode(data);
}

export function createApiError(response: HttpResponse): ApiError {
  const problem = parseJson(getBodyText(response), problemSchema) ?? {
    status: response.status,
    code: 'internal_error',
    detail: 'reply body is not a problem document',
  };
  const retryAfterSeconds = Number(getHeader(response, 'retry-after'));
  return new ApiError(problem, retryAfterSeconds > 0 ? retryAfterSeconds * 1_000 : null);
}

function readFileReply(
  endpointName: string,
  { contentType }: FileResponse,
  response: HttpResponse,
): DownloadedFile {
  if (typeof response.data === 'string') throw new TransportError('invalid_reply');
  const fileName = /filename="?([^";]+)/.exec(getHeader(response, 'content-disposition') ?? '')?.[1];
  return {
    name: fileName ?? endpointName,
    contentType: getHeader(response, 'content-type')?.split(';')[0] ?? contentType,
    bytes: new Uint8Array(response.data),
  };
}

/** Returns the validated body of a successful reply. */
export function readReply(endpoint: Endpoint, response: HttpResponse): unknown {
  if (isFileResponse(endpoint.response)) return readFileReply(endpoint.name, endpoint.response, response);
  try {
    return endpoint.response.parse(JSON.parse(getBodyText(response)));
  } catch (cause) {
    throw new TransportError('invalid_reply', { cause });
  }
}
