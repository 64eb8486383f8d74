import { constants, gzipSync } from 'node:zlib';

import type { Endpoint } from '@/domain/api/endpoint';
import { SERVER_TIME_HEADER } from '@/domain/api/headers';
import type { Problem } from '@/domain/api/problems';
import { JsonText } from '@/server/db/json';

import type { FileReply } from './route';

/** A smaller reply fits in a few packets either way. */
const MIN_COMPRESSED_LENGTH = 4_096;

function createHeaders(contentType: string, requestId: string): Record<string, string> {
  return {
    'content-type': contentType,
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    'x-request-id': requestId,
    [SERVER_TIME_HEADER]: String(Date.now()),
  };
}

function createJsonResponse(reply: unknown, requestId: string, acceptEncoding = ''): Response {
  const json = reply instanceof JsonText ? reply.text : JSON.stringify(reply);
  const headers = createHeaders('application/json', requestId);
  if (json.length < MIN_COMPRESSED_LENGTH || !acceptEncoding.includes('gzip'))
    return new Response(json, { headers });
  headers['content-encoding'] = 'gzip';
  return new Response(gzipSync(json, { level: constants.Z_BEST_SPEED }), { headers });
}

export function createSuccessResponse(
  endpoint: Endpoint,
  reply: unknown,
  requestId: string,
  acceptEncoding?: string,
): Response {
  if (!('contentType' in endpoint.response)) return createJsonResponse(reply, requestId, acceptEncoding);
  const { fileName, body, isImmutable, contentType = endpoint.response.contentType } = reply as FileReply;
  const headers = createHeaders(contentType, requestId);
  headers['content-disposition'] = `attachment; filename="${fileName.replace(/[^\w.-]+/g, '_')}"`;
  if (isImmutable) headers['cache-control'] = 'private, max-age=31536000, immutable';
  return new Response(body as BodyInit, { headers });
}

export function createProblemResponse(problem: Problem, requestId: string): Response {
  const headers = createHeaders('application/problem+json', requestId);
  const retryAfterSeconds = problem.data?.retryAfterSeconds;
  if (typeof retryAfterSeconds === 'number') headers['retry-after'] = String(retryAfterSeconds);
  return new Response(JSON.stringify(problem), { status: problem.status, headers });
}
