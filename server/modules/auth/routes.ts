import { authEndpoints } from '@/domain/auth/endpoints';
import { runTransaction } from '@/server/db/transaction';
import { definePublicRoute, defineRoute } from '@/server/http/route';

import { signIn } from './service';
import { deleteSession } from './sessions';

export const authRoutes = [
  definePublicRoute(authEndpoints.signIn, (context, { body }, clientAddress) =>
    signIn(context, body, clientAddress),
  ),
  defineRoute(authEndpoints.signOut, async (context) => {
    await runTransaction(context, context, (tx) =>
      deleteSession(tx, { id: context.sessionId, user: tx.actor }),
    );
    return {};
  }),
  defineRoute(authEndpoints.getProfile, ({ actor }) => Promise.resolve(actor)),
];
