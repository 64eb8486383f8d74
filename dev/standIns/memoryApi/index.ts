import { randomUUID } from 'node:crypto';

import { Hono, type HonoRequest } from 'hono';

import type { Endpoint } from '@/domain/api/endpoint';
import { systemEndpoints } from '@/domain/api/systemEndpoints';
import { authEndpoints } from '@/domain/auth/endpoints';
import { hasPermission } from '@/domain/auth/permissions';
import { credentialsSchema, type Session } from '@/domain/auth/schemas';
import { commandSchema } from '@/domain/common/schemas';
import type { User } from '@/domain/users/schemas';
import { createFaultMiddleware, type FaultState } from '@/dev/faults';
import { ProblemError } from '@/server/http/problems';
import { parseInput, readRequestInput } from '@/server/http/requestInput';
import { createProblemResponse, createSuccessResponse } from '@/server/http/responses';

import { startLoopbackServer } from '../loopbackServer';
import { accountRoutes } from './accountRoutes';
import { createMemoryData, type MemoryData } from './data';
import { deliveryRoutes } from './deliveryRoutes';
import { orderRoutes } from './orderRoutes';
import type { MemoryRoute } from './route';
import { warehouseRoutes } from './warehouseRoutes';

export interface MemoryApi {
  /** Ends in `/api`. */
  apiUrl: string;
  /** Tests read and change both directly. */
  data: MemoryData;
  faults: FaultState;
  /** Restores the data and the fault mode, and ends every session. */
  resetState: () => void;
  close: () => Promise<void>;
}

/** Serves the main calls and their screens' reads from memory. Any other route is `not_found`. */
export async function startMemoryApi(password: string): Promise<MemoryApi> {
  const data = createMemoryData();
  const faults: FaultState = { mode: 'none', slowDelayMs: 3_000 };
  const usersByAuthorization = new Map<string | undefined, User>();
  const storedReplies = new Map<string, { requestHash: string; reply: unknown }>();

  async function signIn(request: HonoRequest): Promise<Session> {
    const credentials = parseInput(credentialsSchema, await request.json(), 'body');
    const user = data.users.find(({ username }) => username === credentials.username);
    if (!user || credentials.password !== password)
      throw new ProblemError({ code: 'invalid_credentials', detail: 'username or password is wrong' });
    const token = randomUUID();
    usersByAuthorization.set(`Bearer ${token}`, user);
    return { token, user };
  }

  function authorizeRequest({ permission }: Endpoint, request: HonoRequest): User {
    const user = usersByAuthorization.get(request.header('authorization'));
    if (!user) throw new ProblemError({ code: 'unauthenticated', detail: 'session token is unknown' });
    if (permission === 'public' || hasPermission(user.role, permission)) return user;
    throw new ProblemError({ code: 'permission_denied', detail: `role ${user.role} lacks ${permission}` });
  }

  async function executeRoute(route: MemoryRoute, request: HonoRequest): Promise<unknown> {
    const { endpoint } = route;
    const user = authorizeRequest(endpoint, request);
    const { input, idempotency } = await readRequestInput(endpoint, request, 'memory-api');
    const replyKey = `${user.id}:${idempotency?.key}`;
    const stored = storedReplies.get(replyKey);
    if (stored && stored.requestHash === idempotency?.requestHash) return stored.reply;
    if (stored)
      throw new ProblemError({ code: 'idempotency_key_reused', detail: `key ${replyKey} has another body` });

    const command = commandSchema.safeParse('body' in input && input.body).data;
    const result = route.handleRequest(
      { data, user, occurredAt: command?.occurredAt ?? new Date().toISOString() },
      input,
    );
    // Parsing copies the reply and removes the fields that its schema does not declare.
    const reply = 'parse' in endpoint.response ? endpoint.response.parse(result) : result;
    if (idempotency) storedReplies.set(replyKey, { ...idempotency, reply });
    return reply;
  }

  const app = new Hono().use(createFaultMiddleware(faults));
  function addRoute(endpoint: Endpoint, getReply: (request: HonoRequest) => unknown): void {
    app.on(endpoint.method, `/api${endpoint.path.replace('{id}', ':id{[0-9a-f-]+}')}`, async ({ req }) =>
      createSuccessResponse(endpoint, await getReply(req), randomUUID()),
    );
  }
  addRoute(systemEndpoints.getHealth, () => ({ status: 'ok' }));
  addRoute(authEndpoints.signIn, signIn);
  for (const route of [...accountRoutes, ...orderRoutes, ...warehouseRoutes, ...deliveryRoutes])
    addRoute(route.endpoint, (request) => executeRoute(route, request));
  app.all('*', ({ req }) => {
    throw new ProblemError({ code: 'not_found', detail: `no route for ${req.method} ${req.path}` });
  });
  app.onError((error) => {
    const { problem } =
      error instanceof ProblemError
        ? error
        : new ProblemError({ code: 'internal_error', detail: String(error.stack) });
    return createProblemResponse(problem, randomUUID());
  });

  const { url, close } = await startLoopbackServer(app.fetch);
  return {
    apiUrl: `${url}/api`,
    data,
    faults,
    close,
    resetState() {
      Object.assign(data, createMemoryData());
      faults.mode = 'none';
      usersByAuthorization.clear();
    },
  };
}
