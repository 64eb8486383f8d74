import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { TEMPORARY_PASSWORD_DAYS, type CreateUser, type UpdateUser, type User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import {
  recordAuditEntry,
  recordFieldChanges,
  type AuditedTransaction,
} from '@/server/modules/audit/service';
import { removeAuthenticator } from '@/server/modules/auth/authenticators';
import { assertPasswordAllowed } from '@/server/modules/auth/passwordPolicy';
import { hashPassword } from '@/server/modules/auth/passwords';
import { deleteAllSessions, deleteUserSessions } from '@/server/modules/auth/sessions';
import { getCompany } from '@/server/modules/company/queries';

import { getUser, userColumns } from './queries';
import { users } from './tables';

interface PasswordColumns {
  passwordHash: string;
  passwordExpiresAt: SQL | null;
}

async function createPasswordColumns(password: string, isTemporary = false): Promise<PasswordColumns> {
  return {
    passwordHash: await hashPassword(password),
    passwordExpiresAt: isTemporary ? sql`now() + make_interval(days => ${TEMPORARY_PASSWORD_DAYS})` : null,
  };
}

export async function insertUser(
  db: Database,
  { password, isPasswordTemporary, ...profile }: CreateUser,
  actor: User | null = null,
): Promise<User> {
  await assertPasswordAllowed(db, password, profile);
  const passwordColumns = await createPasswordColumns(password, isPasswordTemporary);
  const user = getOnlyRow(
    await db
      .insert(users)
      .values({ ...profile, ...passwordColumns })
      .returning(userColumns),
  );
  await recordFieldChanges({ db, actor }, 'user_created', {
    after: user,
    fields: ['username', 'role', 'homeLocationId'],
  });
  return user;
}

export async function createUser(tx: Transaction, input: CreateUser): Promise<User> {
  const user = await insertUser(tx.db, input, tx.actor);
  tx.recordChange('user', user.id);
  return user;
}

/** A manager's own credentials change only through the routes that ask for the current password. */
function assertOtherUser({ actor }: AuditedTransaction, id: string): void {
  if (actor?.id !== id) return;
  throw new ProblemError({
    code: 'own_credentials',
    detail: `user ${id} is the caller; use the /auth routes`,
  });
}

export async function updateUser(
  tx: AuditedTransaction,
  id: string,
  { password, isPasswordTemporary, ...profile }: UpdateUser,
): Promise<User> {
  // Without the lock, two managers could each deactivate the other.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('loadbay_users'))`);
  const before = await getUser(tx.db, id);
  let passwordColumns: PasswordColumns | undefined;
  if (password !== undefined) {
    assertOtherUser(tx, id);
    await assertPasswordAllowed(tx.db, password, { ...before, ...profile });
    passwordColumns = await createPasswordColumns(password, isPasswordTemporary);
    await recordAuditEntry(tx, 'password_reset', before);
  }
  const user = getOnlyRow(
    await tx.db
      .update(users)
      .set({ ...profile, ...passwordColumns, id })
      .where(eq(users.id, id))
      .returning(userColumns),
  );

  const managerCount = await tx.db.$count(users, and(eq(users.role, 'manager'), eq(users.active, true)));
  if (managerCount === 0) {
    throw new ProblemError({ code: 'last_manager', detail: `user ${id} is the last active manager` });
  }
  // A deactivated user's sessions stay, to be answered with `deactivated`; reactivation must not revive them.
  if (passwordColumns || (user.active && !before.active)) await deleteUserSessions(tx, id);
  await recordFieldChanges(tx, 'user_updated', {
    before,
    after: user,
    fields: ['name', 'username', 'role', 'homeLocationId', 'active'],
  });
  tx.recordChange('user', id);
  return user;
}

export async function changeOwnPassword(
  tx: UserTransaction,
  newPassword: string,
  sessionId: string,
): Promise<void> {
  const passwordColumns = await createPasswordColumns(newPassword);
  await tx.db.update(users).set(passwordColumns).where(eq(users.id, tx.actor.id));
  await deleteUserSessions(tx, tx.actor.id, { exceptSessionId: sessionId });
  await recordAuditEntry(tx, 'password_changed', tx.actor);
}

export async function endUserSessions(tx: Transaction, id: string, exceptSessionId: string): Promise<User> {
  const user = await getUser(tx.db, id);
  await deleteUserSessions(tx, id, { exceptSessionId });
  await recordAuditEntry(tx, 'sessions_ended', user);
  return user;
}

export async function endAllSessions(tx: Transaction, exceptSessionId: string): Promise<void> {
  await deleteAllSessions(tx, exceptSessionId);
  await recordAuditEntry(tx, 'all_sessions_ended', { name: (await getCompany(tx.db)).name });
}

export async function resetUserAuthenticator(tx: Transaction, id: string): Promise<User> {
  assertOtherUser(tx, id);
  const user = await getUser(tx.db, id);
  await removeAuthenticator(tx, user);
  return user;
}

export async function fillMissingHomeLocations(tx: Transaction, homeLocationId: string): Promise<void> {
  const updatedUsers = await tx.db
    .update(users)
    .set({ homeLocationId })
    .where(isNull(users.homeLocationId))
    .returning({ id: users.id });
  for (const { id } of updatedUsers) tx.recordChange('user', id);
}
