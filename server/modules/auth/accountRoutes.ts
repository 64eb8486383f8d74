import { accountEndpoints } from '@/domain/auth/accountEndpoints';
import { runTransaction } from '@/server/db/transaction';
import { defineRoute } from '@/server/http/route';
import { recordAuditEntry } from '@/server/modules/audit/service';
import { changeOwnPassword } from '@/server/modules/users/service';

import {
  confirmEnrollment,
  removeAuthenticator,
  replaceRecoveryCodes,
  startEnrollment,
} from './authenticators';
import { assertPasswordAllowed, assertPasswordChanged } from './passwordPolicy';
import { getAccountSecurity } from './queries';
import { reauthenticateUser } from './reauthentication';
import { createSuccessorSession, deleteUserSessions, describeSession } from './sessions';

export const accountRoutes = [
  defineRoute(accountEndpoints.getAccountSecurity, (context) =>
    getAccountSecurity(context, context.actor.id),
  ),
  defineRoute(accountEndpoints.changePassword, async (context, { body }) => {
    // Checked first, so that a refused `newPassword` does not use up the single-use code.
    await assertPasswordAllowed(context.db, body.newPassword, context.actor, 'newPassword');
    assertPasswordChanged(body.password, body.newPassword);
    await reauthenticateUser(context, body);
    const token = await runTransaction(context, context, async (tx) => {
      await changeOwnPassword(tx, body.newPassword, context.sessionId);
      return createSuccessorSession(tx, context.sessionId);
    });
    return describeSession(context.db, token);
  }),
  defineRoute(accountEndpoints.reauthenticateSession, async (context, { body }) => {
    await reauthenticateUser(context, body);
    return runTransaction(context, context, async (tx) => {
      await recordAuditEntry(tx, 'reauthenticated', tx.actor);
      return { token: await createSuccessorSession(tx, context.sessionId), user: tx.actor };
    });
  }),
  defineRoute(accountEndpoints.endOwnSessions, async (context, { body }) => {
    await reauthenticateUser(context, body);
    await runTransaction(context, context, async (tx) => {
      await deleteUserSessions(tx, tx.actor.id, {
        sessionId: body.sessionId,
        exceptSessionId: context.sessionId,
      });
      await recordAuditEntry(tx, 'sessions_ended', tx.actor);
    });
    return {};
  }),
  defineRoute(accountEndpoints.startEnrollment, async (context, { body }) => {
    await reauthenticateUser(context, body);
    return startEnrollment(context);
  }),
  defineRoute(accountEndpoints.confirmEnrollment, async (context, { body }) => ({
    recoveryCodes: await runTransaction(context, context, (tx) => confirmEnrollment(tx, context, body.code)),
  })),
  defineRoute(accountEndpoints.removeOwnAuthenticator, async (context, { body }) => {
    await reauthenticateUser(context, body);
    await runTransaction(context, context, (tx) => removeAuthenticator(tx, tx.actor, context.sessionId));
    return {};
  }),
  defineRoute(accountEndpoints.replaceRecoveryCodes, async (context, { body }) => {
    await reauthenticateUser(context, body);
    return runTransaction(context, context, async (tx) => {
      await recordAuditEntry(tx, 'recovery_codes_replaced', tx.actor);
      return { recoveryCodes: await replaceRecoveryCodes(tx) };
    });
  }),
];
