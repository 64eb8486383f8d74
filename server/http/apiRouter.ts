import { randomUUID } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import { sortBy } from 'es-toolkit';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import type { Endpoint } from '@/domain/api/endpoint';
import { ON_BEHALF_OF_HEADER } from '@/domain/sync/headers';
import type { ServerContext } from '@/server/context';

import { authorizeRequest } from './authorization';
import { convertToProblem } from './errorMapping';
import { ProblemError } from './problems';
import { readRequestInput } from './requestInput';
import { createProblemResponse, createSuccessResponse } from './responses';
import type { Route } from './route';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

export type Router = Hono<{ Bindings: HttpBindings }>;
type HttpContext = Context<{ Bindings: HttpBindings }, string>;

/** Each trusted proxy appends one address to `X-Forwarded-For`; a client can forge those before them. */
function getClientAddress(http: HttpContext, trustedProxyCount: number): string {
  const forwardedAddress =
    trustedProxyCount > 0 ? http.req.header('x-forwarded-for')?.split(',').at(-trustedProxyCount) : undefined;
  return forwardedAddress?.trim() ?? http.env.incoming.socket.remoteAddress ?? '';
}

async function assertBodySize(http: HttpContext, endpoint: Endpoint): Promise<void> {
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

/** The sequence that every request passes: session, permission, size, validation, handler, reply, log. */
async function handleRequest(context: ServerContext, route: Route, http: HttpContext): Promise<Response> {
  const { endpoint } = route;
  const startedAt = performance.now();
  const requestId = randomUUID();
  let userId: string | undefined;
  let response: Response;
  try {
    const session = await authorizeRequest(context.db, endpoint, http.req.header('authorization'));
    userId = session?.user.id;
    await assertBodySize(http, endpoint);
    const { input, idempotency } = await readRequestInput(endpoint, http.req);
    const clientAddress = getClientAddress(http, context.config.TRUSTED_PROXY_COUNT);
    const onBehalfOfUserId = http.req.header(ON_BEHALF_OF_HEADER);
    const reply = await route.execute(context, {
      session,
      input,
      idempotency,
      clientAddress,
      onBehalfOfUserId,
    });
    response = createSuccessResponse(endpoint, reply, requestId);
  } catch (error) {
    const problem = convertToProblem(error);
    if (problem.status >= 500)
      context.logger.error({ requestId, endpoint: endpoint.name, error }, 'request failed');
    response = createProblemResponse(problem, requestId);
  }
  // The URL is not logged, because a search term is customer data.
  const durationMs = Math.round(performance.now() - startedAt);
  context.logger.info(
    { requestId, endpoint: endpoint.name, status: response.status, userId, durationMs },
    'request',
  );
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
