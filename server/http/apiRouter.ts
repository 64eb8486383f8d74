import { randomUUID } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import { round, sortBy } from 'es-toolkit';
import { Hono, type Context } from 'hono';

import { API_VERSION_HEADER } from '@/domain/api/headers';
import { ON_BEHALF_OF_HEADER } from '@/domain/sync/headers';
import type { ServerContext } from '@/server/context';

import { authorizeRequest } from './authorization';
import { convertToProblem } from './errorMapping';
import { ProblemError } from './problems';
import { readRequestInput } from './requestInput';
import {
  assertApiVersion,
  assertBodySize,
  isExpensiveEndpoint,
  limitExpensiveRequest,
} from './requestLimits';
import { createProblemResponse, createSuccessResponse } from './responses';
import type { Route } from './route';

export type Router = Hono<{ Bindings: HttpBindings }>;
type HttpContext = Context<{ Bindings: HttpBindings }, string>;

/** Each trusted proxy appends one address to `X-Forwarded-For`; a client can forge those before them. */
function getClientAddress(http: HttpContext, trustedProxyCount: number): string {
  const forwardedAddress =
    trustedProxyCount > 0 ? http.req.header('x-forwarded-for')?.split(',').at(-trustedProxyCount) : undefined;
  return forwardedAddress?.trim() ?? http.env.incoming.socket.remoteAddress ?? '';
}

/** The sequence that every request passes: version, session, permission, limits, validation, handler, reply, log. */
async function handleRequest(context: ServerContext, route: Route, http: HttpContext): Promise<Response> {
  const { endpoint } = route;
  const startedAt = performance.now();
  const requestId = randomUUID();
  let userId: string | undefined;
  let releaseSlot: (() => void) | undefined;
  let response: Response;
  try {
    assertApiVersion(http.req.header(API_VERSION_HEADER));
    const session = await authorizeRequest(context.db, endpoint, http.req.header('authorization'));
    userId = session?.user.id;
    if (userId && isExpensiveEndpoint(endpoint))
      releaseSlot = await limitExpensiveRequest(context, endpoint, userId, http.env.outgoing);
    await assertBodySize(http, endpoint);
    const { input, idempotency } = await readRequestInput(endpoint, http.req, context.config.SECRET_KEY);
    const clientAddress = getClientAddress(http, context.config.TRUSTED_PROXY_COUNT);
    const onBehalfOfUserId = http.req.header(ON_BEHALF_OF_HEADER);
    const reply = await route.execute(context, {
      session,
      input,
      idempotency,
      clientAddress,
      onBehalfOfUserId,
    });
    response = createSuccessResponse(endpoint, reply, requestId, http.req.header('accept-encoding'));
  } catch (error) {
    const problem = convertToProblem(error);
    if (problem.status >= 500)
      context.logger.error({ requestId, endpoint: endpoint.name, error }, 'request failed');
    response = createProblemResponse(problem, requestId);
  } finally {
    releaseSlot?.();
  }
  // The URL is not logged, because a search term is customer data.
  const durationMs = round(performance.now() - startedAt, 1);
  const summary = { requestId, endpoint: endpoint.name, status: response.status, userId, durationMs };
  context.logger.info(summary, 'request');
  context.metrics?.recordRequest(summary);
  return response;
}

export function createApiRouter(context: ServerContext, routes: readonly Route[]): Router {
  const router: Router = new Hono();
  // `/products/lookup` must be registered before `/products/{id}`.
  for (const route of sortBy(routes, [({ endpoint }) => endpoint.path.split('{').length])) {
    const { method, path } = route.endpoint;
    router.on(method, path.replace(/\{(\w+)\}/g, ':$1'), (http) => handleRequest(context, route, http));
  }
  router.all('*', ({ req }) => {
    const { problem } = new ProblemError({
      code: 'not_found',
      detail: `no route for ${req.method} ${req.path}`,
    });
    return createProblemResponse(problem, randomUUID());
  });
  return router;
}
