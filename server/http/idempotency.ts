import { and, eq, sql } from 'drizzle-orm';

import { defineSqlStatement, getOnlyRow } from '@/server/db/statements';
import type { UserTransaction } from '@/server/db/transaction';
import { idempotencyKeys } from '@/server/modules/system/tables';

import { ProblemError } from './problems';

export interface IdempotencyClaim {
  key: string;
  /** SHA-256 of the method, path and body as sent. */
  requestHash: string;
}

const insertKey = defineSqlStatement<{ key: string }>(
  'insert_idempotency_key',
  sql`
    insert into idempotency_keys (user_id, key, request_hash)
    values (${sql.placeholder('userId')}, ${sql.placeholder('key')}, ${sql.placeholder('requestHash')})
    on conflict do nothing returning key`,
);

const storeReply = defineSqlStatement(
  'store_idempotent_reply',
  sql`
    update idempotency_keys set reply = ${sql.placeholder('reply')}
    where user_id = ${sql.placeholder('userId')} and key = ${sql.placeholder('key')}`,
);

/**
 * Runs `runCommand` unless the actor already committed this key, in which case it returns the stored
 * reply. A concurrent repeat blocks on the key's row until the first attempt commits or rolls back.
 */
export async function runOnce(
  { db, actor }: UserTransaction,
  claim: IdempotencyClaim | null,
  runCommand: () => Promise<unknown>,
): Promise<unknown> {
  if (!claim) return runCommand();
  const { key, requestHash } = claim;

  const insertedRows = await insertKey(db, { userId: actor.id, key, requestHash });
  if (insertedRows.length > 0) {
    const reply = await runCommand();
    await storeReply(db, { userId: actor.id, key, reply: JSON.stringify(reply) });
    return reply;
  }

  const stored = getOnlyRow(
    await db
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, actor.id), eq(idempotencyKeys.key, key))),
  );
  if (stored.requestHash === requestHash) return stored.reply;
  throw new ProblemError({
    code: 'idempotency_key_reused',
    detail: `Idempotency-Key ${key} was already used with a different method, path or body`,
  });
}
