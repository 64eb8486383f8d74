import { hash, randomBytes } from 'node:crypto';

import { and, eq, inArray, lt, ne, notExists, sql } from 'drizzle-orm';

import type { AccountSetupStep, Session } from '@/domain/auth/schemas';
import type { User } from '@/domain/users/schemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import type { AuditedTransaction } from '@/server/modules/audit/service';
import { users } from '@/server/modules/users/tables';

import { isPasswordExpired } from './passwords';
import { findSession, isSessionExpired, type StoredSession } from './sessionLookup';
import { knownDevices, sessions } from './tables';

export interface ActiveSession {
  id: string;
  user: User;
}

const setupStepDetails: Record<AccountSetupStep, string> = {
  password_change_required: 'has a temporary password; replace it at /auth/password',
  enrollment_required: 'has no authenticator, which the company requires',
};

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function createUnknownTokenError(): ProblemError {
  return new ProblemError({ code: 'unauthenticated', detail: 'session token is unknown or expired' });
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  tx: Transaction,
  userId: string,
  { deviceToken, ...client }: { clientAddress: string; deviceToken?: string; deviceName?: string },
): Promise<string> {
  const token = generateToken();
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

/**
 * Returns the token of a new session on the device of `sessionId`. The client signs the previous session out
 * once it has stored the token, so that its requests in progress do not fail.
 */
export async function createSuccessorSession(tx: UserTransaction, sessionId: string): Promise<string> {
  const { userId, clientAddress, deviceName, deviceHash } = sessions;
  // A concurrent password reset either has deleted `sessionId`, or waits and deletes the successor too.
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, tx.actor.id)).for('share');
  const [session] = await tx.db
    .select({ userId, clientAddress, deviceName, deviceHash })
    .from(sessions)
    .where(eq(sessions.id, sessionId));
  if (!session) throw createUnknownTokenError();
  const token = generateToken();
  await tx.db.insert(sessions).values({ ...session, tokenHash: hashToken(token) });
  tx.recordChange('user', session.userId);
  return token;
}

function getSetupStep(session: StoredSession): AccountSetupStep | undefined {
  if (session.passwordExpiresAt !== null) return 'password_change_required';
  return session.isEnrollmentRequired ? 'enrollment_required' : undefined;
}

/** Returns the reply that hands a committed `token` to its client. */
export async function describeSession(db: Database, token: string): Promise<Session> {
  const session = await findSession(db, hashToken(token));
  if (!session) throw createUnknownTokenError();
  return { token, user: session.user, setupStep: getSetupStep(session) };
}

/** Reads the user on every call, so that a role change or a deactivation applies at once. */
export async function authenticateToken(
  db: Database,
  token: string,
  { isAccountSetup = false } = {},
): Promise<ActiveSession> {
  const session = await findSession(db, hashToken(token));
  if (!session || isPasswordExpired(session)) throw createUnknownTokenError();
  const { id, user, isRenewalDue } = session;
  if (!user.active) throw new ProblemError({ code: 'deactivated', detail: `user ${user.id} is deactivated` });
  const setupStep = getSetupStep(session);
  if (setupStep && !isAccountSetup)
    throw new ProblemError({ code: setupStep, detail: `user ${user.id} ${setupStepDetails[setupStep]}` });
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

/** Devices stay known, so that the sign-ins that follow keep their own failure limits. */
export async function deleteAllSessions(tx: Transaction, exceptSessionId: string): Promise<void> {
  // A deactivated user's sessions stay, because only the `deactivated` reply erases a device's cache.
  const activeUserIds = tx.db.select({ id: users.id }).from(users).where(eq(users.active, true));
  const rows = await tx.db
    .delete(sessions)
    .where(and(ne(sessions.id, exceptSessionId), inArray(sessions.userId, activeUserIds)))
    .returning({ userId: sessions.userId });
  for (const userId of new Set(rows.map((row) => row.userId))) tx.recordChange('user', userId);
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(isSessionExpired);
  await db.delete(knownDevices).where(lt(knownDevices.lastSignInAt, sql`now() - interval '180 days'`));
}
