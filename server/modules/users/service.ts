import { and, eq, isNull, sql } from 'drizzle-orm';

import type { CreateUser, UpdateUser, User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { ProblemError, requireRecord } from '@/server/http/problems';
import { hashPassword } from '@/server/modules/auth/passwords';
import { deleteUserSessions } from '@/server/modules/auth/sessions';

import { userColumns } from './queries';
import { users } from './tables';

export async function insertUser(db: Database, { password, ...profile }: CreateUser): Promise<User> {
  const passwordHash = await hashPassword(password);
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...profile, passwordHash })
      .returning(userColumns),
  );
}

export async function createUser(tx: Transaction, input: CreateUser): Promise<User> {
  const user = await insertUser(tx.db, input);
  tx.recordChange('user', user.id);
  return user;
}

export async function updateUser(
  tx: Transaction,
  id: string,
  { password, ...profile }: UpdateUser,
): Promise<User> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  // Without the lock, two managers could each deactivate the other.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('loadbay_users'))`);
  const [storedUser] = await tx.db.select({ active: users.active }).from(users).where(eq(users.id, id));
  const wasActive = requireRecord(storedUser, 'user', id).active;
  const user = getOnlyRow(
    await tx.db
      .update(users)
      .set({ ...profile, passwordHash, id })
      .where(eq(users.id, id))
      .returning(userColumns),
  );

  const managerCount = await tx.db.$count(users, and(eq(users.role, 'manager'), eq(users.active, true)));
  if (managerCount === 0) {
    throw new ProblemError({ code: 'last_manager', detail: `user ${id} is the last active manager` });
  }
  // A deactivated user's sessions stay, to be answered with `deactivated`; reactivation must not revive them.
  if (passwordHash || (user.active && !wasActive)) await deleteUserSessions(tx, id);
  tx.recordChange('user', id);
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
