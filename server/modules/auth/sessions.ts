import { hash, randomBytes } from 'node:crypto';

import { and, eq, not, sql } from 'drizzle-orm';

import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { sessions } from './tables';

export interface ActiveSession {
  id: string;
  user: User;
}

const isExpired = sql`(
  ${sessions.lastUsedAt} < now() - interval '7 days' or ${sessions.createdAt} < now() - interval '30 days'
)`;

const prepareSessionLookup = defineStatement('select_session', (db) =>
  db
    .select({
      id: sessions.id,
      isRenewalDue: sql<boolean>`${sessions.lastUsedAt} < now() - interval '10 minutes'`,
      user: userColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired))),
);

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(tx: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db.insert(sessions).values({ userId, tokenHash: hashToken(token) });
  return token;
}

/** Reads the user on every call, so that a role change or a deactivation applies at once. */
export async function authenticateToken(db: Database, token: string): Promise<ActiveSession> {
  const [session] = await prepareSessionLookup(db).execute({ tokenHash: hashToken(token) });
  if (!session)
    throw new ProblemError({ code: 'unauthenticated', detail: 'session token is unknown or expired' });
  const { id, user, isRenewalDue } = session;
  if (!user.active) throw new ProblemError({ code: 'deactivated', detail: `user ${user.id} is deactivated` });
  if (isRenewalDue) {
    await db
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(sessions.id, id));
  }
  return { id, user };
}

export async function deleteSession(tx: Transaction, { id, user }: ActiveSession): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.id, id));
  tx.recordChange('user', user.id);
}

export async function deleteUserSessions(tx: Transaction, userId: string): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.userId, userId));
  tx.recordChange('user', userId);
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(isExpired);
}
