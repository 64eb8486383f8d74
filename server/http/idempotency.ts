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
 * Returns false if the actor already committed this key. A concurrent claim blocks on the key's row until
 * the first one commits or rolls back, so a transaction claims its keys before it locks any other row.
 */
export async function claimIdempotencyKey(
  { db, actor }: UserTransaction,
  claim: IdempotencyClaim,
): Promise<boolean> {
  return (await insertKey(db, { userId: actor.id, ...claim })).length > 0;
}

export async function storeIdempotentReply(
  { db, actor }: UserTransaction,
  key: string,
  reply: unknown,
): Promise<void> {
  await storeReply(db, { userId: actor.id, key, reply: JSON.stringify(reply) });
}

/** Runs `runCommand` unless the actor already committed this key, in which case it returns the stored reply. */
export async function runOnce(
  tx: UserTransaction,
  claim: IdempotencyClaim | null,
  runCommand: () => Promise<unknown>,
): Promise<unknown> {
  if (!claim) return runCommand();
  const { db, actor } = tx;
  const { key, requestHash } = claim;

  if (await claimIdempotencyKey(tx, claim)) {
    const reply = await runCommand();
    tx.pipelineStatement(() => storeIdempotentReply(tx, key, reply));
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
