import type { Endpoint, EndpointInput, EndpointReply, FileResponse } from '@/domain/api/endpoint';
import type { RequestContext, ServerContext } from '@/server/context';
import type { JsonText } from '@/server/db/json';
import type { ActiveSession } from '@/server/modules/auth/sessions';

import type { IdempotencyClaim } from './idempotency';

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FileReply {
  fileName: string;
  body: Uint8Array | ReadableStream<Uint8Array>;
  /** Overrides the endpoint's content type. */
  contentType?: string;
  /** The URL always has this content, so the device may cache it. */
  isImmutable?: boolean;
}

export type RouteInput<E extends Endpoint> = EndpointInput<E> &
  (E extends { upload: object } ? { file: UploadedFile } : unknown);

export type RouteReply<E extends Endpoint> = E['response'] extends FileResponse
  ? FileReply
  : EndpointReply<E> | JsonText<EndpointReply<E>>;

/** A request that passed authentication, authorization and validation. */
export interface RouteRequest {
  /** Null only for a public endpoint. */
  session: ActiveSession | null;
  input: object;
  idempotency: IdempotencyClaim | null;
  clientAddress: string;
  /** The unchecked `loadbay-on-behalf-of` header. */
  onBehalfOfUserId?: string;
}

export interface Route {
  endpoint: Endpoint;
  /** Set by `defineCommand`. Any other route ignores `Idempotency-Key`. */
  isCommand?: boolean;
  execute: (context: ServerContext, request: RouteRequest) => Promise<unknown>;
}

export function getSession({ session }: RouteRequest): ActiveSession {
  if (!session) throw new Error('a public endpoint must be implemented with definePublicRoute');
  return session;
}

/**
 * Implements a read, or a write that calls an outside service and therefore opens its own short
 * transactions. Every other write uses `defineCommand`.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (context: RequestContext, input: RouteInput<E>) => Promise<RouteReply<E>>,
): Route {
  return {
    endpoint,
    execute: (context, request) => {
      const { id: sessionId, user: actor } = getSession(request);
      return handleRequest({ actor, sessionId, ...context }, request.input as RouteInput<E>);
    },
  };
}

export function definePublicRoute<E extends Endpoint & { permission: 'public' }>(
  endpoint: E,
  handleRequest: (
    context: ServerContext,
    input: RouteInput<E>,
    clientAddress: string,
  ) => Promise<RouteReply<E>>,
): Route {
  return {
    endpoint,
    execute: (context, { input, clientAddress }) =>
      handleRequest(context, input as RouteInput<E>, clientAddress),
  };
}
