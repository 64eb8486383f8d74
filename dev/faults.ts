import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

import { ProblemError } from '@/server/http/problems';
import { createProblemResponse } from '@/server/http/responses';

export const FAULT_MODES = ['none', 'slow', 'unreachable', 'refusing'] as const;

export interface FaultState {
  /** `unreachable` drops every connection; `refusing` rejects every write except sign-in and sign-out. */
  mode: (typeof FAULT_MODES)[number];
  slowDelayMs: number;
}

/** Goes in front of an API, and applies the current value of `state` to each request. */
export function createFaultMiddleware(state: FaultState): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (http, next) => {
    if (state.mode === 'slow') await waitForTimeout(state.slowDelayMs);
    if (state.mode === 'unreachable') {
      http.env.incoming.socket.destroy();
      return http.body(null);
    }
    if (state.mode === 'refusing' && http.req.method !== 'GET' && !http.req.path.includes('/auth/')) {
      const { problem } = new ProblemError({ code: 'permission_denied', detail: 'fault mode is refusing' });
      return createProblemResponse(problem, 'fault');
    }
    return next();
  };
}
