import { and, eq } from 'drizzle-orm';

import type { AuditAction } from '@/domain/audit/schemas';
import type { Credentials, Session } from '@/domain/auth/schemas';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { getNetworkKey } from '@/server/http/rateLimits';
import { recordAuditEntry } from '@/server/modules/audit/service';
import { users } from '@/server/modules/users/tables';

import { consumeCode, incorrectCodeError } from './authenticators';
import { isPasswordExpired, verifyPassword } from './passwords';
import { findAccount, type Account } from './queries';
import { createSession, describeSession, hashToken } from './sessions';
import { knownDevices } from './tables';
import { throttleFailures, type FailureCounter } from './throttle';

function listDeviceUsers({ db }: ServerContext, deviceToken: string): Promise<{ id: string }[]> {
  return db
    .select({ id: users.id })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(and(eq(knownDevices.deviceHash, hashToken(deviceToken)), eq(users.active, true)));
}

/** A device with an earlier sign-in has counters of its own, which no other client can exhaust. */
function getFailureCounters(
  deviceUsers: { id: string }[],
  account: Account | undefined,
  { username, deviceToken }: Credentials,
  clientAddress: string,
): Record<'password' | 'code', FailureCounter[]> {
  const networkKey = getNetworkKey(clientAddress);
  // The hash is part of the key, so that a new password starts with no failures.
  const accountKey = [username, account?.passwordHash ?? ''];
  const sourceKey = [...accountKey, deviceUsers.length > 0 ? `device ${deviceToken}` : networkKey];

  const password: FailureCounter[] = [{ limit: 'source', key: ['password', ...sourceKey] }];
  const code: FailureCounter[] = [{ limit: 'source', key: ['code', ...sourceKey] }];
  if (deviceUsers.length === 0) password.push({ limit: 'network', key: [networkKey] });
  if (!deviceUsers.some(({ id }) => id === account?.user.id)) {
    password.push({ limit: 'accountPassword', key: accountKey });
    code.push({ limit: 'accountCode', key: accountKey });
  }
  return { password, code };
}

export async function signIn(
  context: ServerContext,
  credentials: Credentials,
  clientAddress: string,
): Promise<Session> {
  const { db, pool } = context;
  const { username, password, code, deviceToken, deviceName } = credentials;
  const deviceUsers = deviceToken ? await listDeviceUsers(context, deviceToken) : [];
  if (deviceUsers.length === 0) await context.limits.assertAnonymousRate(clientAddress);
  const account = await findAccount(db, eq(users.username, username));
  const counters = getFailureCounters(deviceUsers, account, credentials, clientAddress);

  /** An unknown username is not recorded, because it can be a password typed into the wrong field. */
  async function recordRefusal(action: AuditAction): Promise<void> {
    if (account) await recordAuditEntry({ db, actor: null }, action, account.user, { clientAddress });
  }

  const isPasswordCorrect = await throttleFailures(pool, counters.password, () =>
    verifyPassword(password, account?.passwordHash),
  );
  const credentialsError = new ProblemError({
    code: 'invalid_credentials',
    detail: 'username or password is incorrect',
  });
  if (!account || !isPasswordCorrect) {
    await recordRefusal('password_refused');
    throw credentialsError;
  }
  const { user, authenticator, passwordHash } = account;
  if (!user.active) {
    await recordRefusal('deactivated_user_refused');
    throw new ProblemError({ code: 'account_disabled', detail: `user ${user.id} is deactivated` });
  }
  if (isPasswordExpired(account)) {
    await recordRefusal('expired_password_refused');
    const detail = `the temporary password of user ${user.id} has expired`;
    throw new ProblemError({ code: 'password_expired', detail });
  }
  if (authenticator) {
    if (!code) throw new ProblemError({ code: 'code_required', detail: 'code is required for this user' });
    if (!(await throttleFailures(pool, counters.code, () => consumeCode(context, account, code)))) {
      await recordRefusal('code_refused');
      const { detail } = incorrectCodeError;
      throw new ProblemError({ code: 'invalid_credentials', detail, errors: [incorrectCodeError] });
    }
  }

  const token = await runTransaction(context, { actor: null }, async (tx) => {
    // A password change during the checks above ended the user's sessions, and must not miss this one.
    const unchangedUsers = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (unchangedUsers.length === 0) throw credentialsError;
    await recordAuditEntry(tx, 'signed_in', user, { clientAddress });
    return createSession(tx, user.id, { clientAddress, deviceToken, deviceName });
  });
  return describeSession(db, token);
}
