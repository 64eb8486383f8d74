import { hash, randomBytes } from 'node:crypto';

import { and, eq, lt, ne, not, notExists, sql } from 'drizzle-orm';

import type { User } from '@/domain/users/schemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import type { AuditedTransaction } from '@/server/modules/audit/service';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { knownDevices, sessions } from './tables';

export interface ActiveSession {
  id: string;
  user: User;
}

export const isSessionExpired = sql`(
  ${sessions.lastUsedAt} < now() - interval '7 days' or ${sessions.createdAt} < now() - interval '30 days'
)`;

const prepareSessionLookup = defineStatement('select_session', (db) =>
  db
    .select({
      id: sessions.id,
      isRenewalDue: sql<boolean>`${sessions.lastUsedAt} < now() - interval '10 minutes'`,
      isEnrollmentRequired: sql<boolean>`exists (select from company_settings where is_code_required)
        and not exists (select from authenticators where user_id = ${users.id} and is_confirmed)`,
      user: userColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isSessionExpired))),
);

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  tx: Transaction,
  userId: string,
  { deviceToken, ...client }: { clientAddress: string; deviceToken?: string; deviceName?: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const deviceHash = deviceToken && hashToken(deviceToken);
  // A device holds one token, so an earlier session on it was signed out without reaching the server.
  if (deviceHash) await tx.db.delete(sessions).where(eq(sessions.deviceHash, deviceHash));
  await tx.db.insert(sessions).values({ ...client, userId, deviceHash, tokenHash: hashToken(token) });
  if (deviceHash) {
    await tx.db
      .insert(knownDevices)
      .values({ deviceHash, userId })
      .onConflictDoUpdate({
        target: [knownDevices.deviceHash, knownDevices.userId],
        set: { lastSignInAt: sql`now()` },
      });
  }
  tx.recordChange('user', userId);
  return token;
}

/** Reads the user on every call, so that a role change or a deactivation applies at once. */
export async function authenticateToken(
  db: Database,
  token: string,
  { isEnrollmentExempt = false } = {},
): Promise<ActiveSession> {
  const [session] = await prepareSessionLookup(db).execute({ tokenHash: hashToken(token) });
  if (!session)
    throw new ProblemError({ code: 'unauthenticated', detail: 'session token is unknown or expired' });
  const { id, user, isRenewalDue } = session;
  if (!user.active) throw new ProblemError({ code: 'deactivated', detail: `user ${user.id} is deactivated` });
  if (session.isEnrollmentRequired && !isEnrollmentExempt) {
    const detail = `the company requires an authenticator and user ${user.id} has none`;
    throw new ProblemError({ code: 'enrollment_required', detail });
  }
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

/** Revokes sessions, and the trust in each of the user's devices that is left without one. */
export async function deleteUserSessions(
  tx: AuditedTransaction,
  userId: string,
  { sessionId, exceptSessionId }: { sessionId?: string; exceptSessionId?: string } = {},
): Promise<void> {
  const isOwnSession = eq(sessions.userId, userId);
  await tx.db
    .delete(sessions)
    .where(
      and(
        isOwnSession,
        matchFilter(sessions.id, sessionId),
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    );
  const deviceSessions = tx.db
    .select()
    .from(sessions)
    .where(and(isOwnSession, eq(sessions.deviceHash, knownDevices.deviceHash)));
  await tx.db.delete(knownDevices).where(and(eq(knownDevices.userId, userId), notExists(deviceSessions)));
  tx.recordChange('user', userId);
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(isSessionExpired);
  await db.delete(knownDevices).where(lt(knownDevices.lastSignInAt, sql`now() - interval '180 days'`));
}
