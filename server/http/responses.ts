import type { Endpoint } from '@/domain/api/endpoint';
import { SERVER_TIME_HEADER } from '@/domain/api/headers';
import type { Problem } from '@/domain/api/problems';

import type { FileReply } from './route';

function createHeaders(contentType: string, requestId: string): Record<string, string> {
  return {
    'content-type': contentType,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-request-id': requestId,
    [SERVER_TIME_HEADER]: String(Date.now()),
  };
}

export function createSuccessResponse(endpoint: Endpoint, reply: unknown, requestId: string): Response {
  if (!('contentType' in endpoint.response)) {
    return new Response(JSON.stringify(reply), { headers: createHeaders('application/json', requestId) });
  }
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
