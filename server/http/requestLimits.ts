import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';

import type { Context, Env } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import type { Endpoint } from '@/domain/api/endpoint';
import { API_VERSION, API_VERSION_HEADER } from '@/domain/api/headers';
import type { ServerContext } from '@/server/context';

import { ProblemError } from './problems';
import { createRateLimiter, throwThrottledError } from './rateLimits';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_FILE_REQUESTS_PER_MINUTE = 600;

/** A script that sends no version is served. */
export function assertApiVersion(clientVersion: string | undefined): void {
  if (clientVersion === undefined || Number(clientVersion) >= API_VERSION) return;
  const detail = `${API_VERSION_HEADER} ${clientVersion} is older than the server's version ${API_VERSION}`;
  throw new ProblemError({ code: 'update_required', detail });
}

export async function assertBodySize<E extends Env>(
  http: Context<E, string>,
  endpoint: Endpoint,
): Promise<void> {
  const maxBytes = endpoint.upload?.maxBytes ?? MAX_JSON_BODY_BYTES;
  function throwSizeError(): never {
    const detail = `request body exceeds ${maxBytes} bytes`;
    throw new ProblemError({ code: 'payload_too_large', detail, data: { maxBytes } });
  }
  if (Number(http.req.header('content-length')) > maxBytes) throwSizeError();
  // `bodyLimit` wraps the body in a web stream, which is slow and prevents draining a refused body.
  if (http.req.header('transfer-encoding')) {
    await bodyLimit({ maxSize: maxBytes, onError: throwSizeError })(http, () => Promise.resolve());
  }
}

function isFileEndpoint({ upload, response }: Endpoint): boolean {
  return upload !== undefined || ('contentType' in response && !response.contentType.startsWith('image/'));
}

/** Uploads, generated files and endpoints with `isExpensive` cost far more than any other request. */
export function isExpensiveEndpoint(endpoint: Endpoint): boolean {
  return endpoint.isExpensive ?? isFileEndpoint(endpoint);
}

/**
 * Applies the user's rate limit on files, then waits for one of their concurrency slots. Call the returned
 * function when the handler has ended: it releases the slot once `response` is sent or aborted.
 */
export async function limitExpensiveRequest(
  { pool, limits }: ServerContext,
  endpoint: Endpoint,
  userId: string,
  response: ServerResponse,
): Promise<() => void> {
  if (isFileEndpoint(endpoint)) {
    await createRateLimiter(pool, 'file_request', MAX_FILE_REQUESTS_PER_MINUTE, 60)
      .consume(userId)
      .catch(throwThrottledError);
  }
  const releaseSlot = await limits.acquireRequestSlot(userId);
  if (!response.destroyed) return () => finished(response, releaseSlot);
  releaseSlot();
  throw new ProblemError({ code: 'throttled', detail: 'client disconnected while waiting for a slot' });
}
