import { userEndpoints } from '@/domain/users/endpoints';
import { runTransaction } from '@/server/db/transaction';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { getAccountSecurity } from '@/server/modules/auth/queries';
import { reauthenticateUser, requireRecentSignIn } from '@/server/modules/auth/reauthentication';

import { getUser, listUsers } from './queries';
import { createUser, endAllSessions, endUserSessions, resetUserAuthenticator, updateUser } from './service';

export const userRoutes = [
  defineRoute(userEndpoints.listUsers, ({ db }, { query }) => listUsers(db, query)),
  requireRecentSignIn(defineCommand(userEndpoints.createUser, (tx, { body }) => createUser(tx, body))),
  requireRecentSignIn(
    defineCommand(userEndpoints.updateUser, (tx, { params, body }) => updateUser(tx, params.id, body)),
  ),
  defineRoute(userEndpoints.getUser, ({ db }, { params }) => getUser(db, params.id)),
  defineRoute(userEndpoints.getUserSecurity, (context, { params }) => getAccountSecurity(context, params.id)),
  defineRoute(userEndpoints.endUserSessions, (context, { params }) =>
    runTransaction(context, context, (tx) => endUserSessions(tx, params.id, context.sessionId)),
  ),
  defineRoute(userEndpoints.endAllSessions, async (context, { body }) => {
    await reauthenticateUser(context, body);
    await runTransaction(context, context, (tx) => endAllSessions(tx, context.sessionId));
    return {};
  }),
  requireRecentSignIn(
    defineCommand(userEndpoints.resetUserAuthenticator, (tx, { params }) =>
      resetUserAuthenticator(tx, params.id),
    ),
  ),
];
