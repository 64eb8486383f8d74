import { and, eq, inArray, or } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { idempotencyKeys } from '@/server/modules/system/tables';
import { users } from '@/server/modules/users/tables';

/** `includesDeactivatedUsers` also finds the keys of commands that a manager sends on their behalf. */
export async function listAppliedKeys(
  db: Database,
  userId: string,
  keys: string[],
  includesDeactivatedUsers = false,
): Promise<string[]> {
  const authorIds = db
    .select({ id: users.id })
    .from(users)
    .where(or(eq(users.id, userId), includesDeactivatedUsers ? eq(users.active, false) : undefined));
  const rows = await db
    .select({ key: idempotencyKeys.key })
    .from(idempotencyKeys)
    .where(and(inArray(idempotencyKeys.userId, authorIds), inArray(idempotencyKeys.key, keys)));
  return rows.map((row) => row.key);
}
