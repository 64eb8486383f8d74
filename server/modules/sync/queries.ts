import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { idempotencyKeys } from '@/server/modules/system/tables';

export async function listAppliedKeys(db: Database, userId: string, keys: string[]): Promise<string[]> {
  const rows = await db
    .select({ key: idempotencyKeys.key })
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), inArray(idempotencyKeys.key, keys)));
  return rows.map((row) => row.key);
}
