import { and, eq, gt, sql } from 'drizzle-orm';

import type { Credentials } from '@/domain/auth/schemas';
import type { RequestContext } from '@/server/context';
import { createInputError, ProblemError } from '@/server/http/problems';
import { getSession, type Route } from '@/server/http/route';

import { consumeCode, incorrectCodeError } from './authenticators';
import { verifyPassword } from './passwords';
import { getAccount } from './queries';
import { sessions } from './tables';
import { throttleFailures } from './throttle';

/** A session without a device belongs to a script, which has no screen to leave unattended. */
const recentSignInWindow = sql`
  case when ${sessions.deviceHash} is null then interval '12 hours' else interval '15 minutes' end`;

/** Restricts `route`, for the inputs that `isSensitive` accepts, to a session that started recently. */
export function requireRecentSignIn<Input extends object>(
  route: Route,
  isSensitive: (input: Input) => boolean = () => true,
): Route {
  return {
    ...route,
    execute: async (context, request) => {
      const isRecentSession = and(
        eq(sessions.id, getSession(request).id),
        gt(sessions.createdAt, sql`now() - ${recentSignInWindow}`),
      );
      if (isSensitive(request.input as Input) && (await context.db.$count(sessions, isRecentSession)) === 0) {
        const detail = `${route.endpoint.name} requires a recent token from /auth/login or /auth/reauthenticate`;
        throw new ProblemError({ code: 'reauthentication_required', detail });
      }
      return route.execute(context, request);
    },
  };
}

/** Checks the signed-in user's `password` and, if the endpoint takes one, `code`, which an enrolled user must fill. */
export async function reauthenticateUser(
  context: RequestContext,
  { password, code }: Pick<Credentials, 'password' | 'code'>,
): Promise<void> {
  const { db, pool, actor, sessionId } = context;
  const account = await getAccount(db, actor.id);
  const isPasswordCorrect = await throttleFailures(
    pool,
    [{ limit: 'source', key: ['password', sessionId] }],
    () => verifyPassword(password, account.passwordHash),
  );
  if (!isPasswordCorrect)
    throw createInputError([
      { field: 'password', code: 'incorrect_password', detail: 'is not the current password' },
    ]);
  if (code === undefined || (code === '' && !account.authenticator)) return;
  const isCodeCorrect = await throttleFailures(pool, [{ limit: 'accountCode', key: [sessionId] }], () =>
    consumeCode(context, account, code),
  );
  if (!isCodeCorrect) throw createInputError([incorrectCodeError]);
}
