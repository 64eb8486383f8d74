import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';

import type { AccountSecurity } from '@/domain/auth/accountSchemas';
import type { User } from '@/domain/users/schemas';
import type { RequestContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { requireRecord } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { isSessionExpired } from './sessionLookup';
import { authenticators, sessions } from './tables';

const MAX_LISTED_SESSION_COUNT = 50;

export interface Account {
  user: User;
  passwordHash: string;
  passwordExpiresAt: string | null;
  /** Null until an enrollment is confirmed. */
  authenticator: typeof authenticators.$inferSelect | null;
}

export async function findAccount(db: Database, condition: SQL): Promise<Account | undefined> {
  const [account] = await db
    .select({
      user: userColumns,
      passwordHash: users.passwordHash,
      passwordExpiresAt: users.passwordExpiresAt,
      authenticator: authenticators,
    })
    .from(users)
    .leftJoin(authenticators, and(eq(authenticators.userId, users.id), eq(authenticators.isConfirmed, true)))
    .where(condition);
  return account;
}

export async function getAccount(db: Database, userId: string): Promise<Account> {
  return requireRecord(await findAccount(db, eq(users.id, userId)), 'user', userId);
}

export async function getAccountSecurity(
  { db, sessionId }: RequestContext,
  userId: string,
): Promise<AccountSecurity> {
  const { user, authenticator, passwordExpiresAt } = await getAccount(db, userId);
  const { id, deviceName, clientAddress, createdAt, lastUsedAt } = sessions;
  const isCurrent = sql<boolean>`${id} = ${sessionId}`;
  return {
    passwordExpiresAt,
    hasAuthenticator: authenticator !== null,
    isCodeRequired: (await getCompany(db)).isCodeRequired,
    recoveryCodeCount: authenticator?.recoveryCodeHashes.length ?? 0,
    sessions: user.active
      ? await db
          .select({ id, deviceName, clientAddress, createdAt, lastUsedAt, isCurrent })
          .from(sessions)
          .where(and(eq(sessions.userId, userId), not(isSessionExpired)))
          .orderBy(desc(isCurrent), desc(lastUsedAt))
          .limit(MAX_LISTED_SESSION_COUNT)
      : [],
  };
}
