import { and, DrizzleQueryError, eq, sql } from 'drizzle-orm';
import pg from 'pg';

import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import { isInTransaction } from '@/server/db/pipeline';
import { defineQueuedLock, defineQueuedWrite } from '@/server/db/queuedStatements';
import { defineSqlStatement, getOnlyRow } from '@/server/db/statements';
import { runTransaction, type UserTransaction } from '@/server/db/transaction';
import { idempotencyKeys } from '@/server/modules/system/tables';

import { ProblemError } from './problems';

export interface IdempotencyClaim {
  key: string;
  /** SHA-256 of the method, path and body as sent. */
  requestHash: string;
}

const keyInsert = sql`
  insert into idempotency_keys (user_id, key, request_hash)
  select ${sql.placeholder('userId')}::uuid, ${sql.placeholder('key')}, ${sql.placeholder('requestHash')}
  where ${isInTransaction}`;

const insertKey = defineQueuedLock(sql`${keyInsert} returning 1`);

const insertKeyIfUnused = defineSqlStatement<{ key: string }>(
  'insert_idempotency_key',
  sql`${keyInsert} on conflict do nothing returning key`,
);

const storeReply = defineQueuedWrite(
  [idempotencyKeys],
  sql`
    update idempotency_keys set reply = ${sql.placeholder('reply')}
    where user_id = ${sql.placeholder('userId')} and key = ${sql.placeholder('key')} returning 1`,
);

/**
 * Returns false if the actor already committed this key. A concurrent claim blocks on the key's row until
 * the first one commits or rolls back, so a transaction claims its keys before it locks any other row.
 */
export async function claimIdempotencyKey(
  { db, actor }: UserTransaction,
  claim: IdempotencyClaim,
): Promise<boolean> {
  return (await insertKeyIfUnused(db, { userId: actor.id, ...claim })).length > 0;
}

export function storeIdempotentReply(tx: UserTransaction, key: string, reply: unknown): void {
  storeReply(tx, { userId: tx.actor.id, key, reply: JSON.stringify(reply) });
}

function isUsedKeyError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === '23505' && cause.table === 'idempotency_keys';
}

async function getStoredReply(
  { db }: ServerContext,
  userId: string,
  { key, requestHash }: IdempotencyClaim,
): Promise<unknown> {
  const stored = getOnlyRow(
    await db
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key))),
  );
  if (stored.requestHash === requestHash) return stored.reply;
  throw new ProblemError({
    code: 'idempotency_key_reused',
    detail: `Idempotency-Key ${key} was already used with a different method, path or body`,
  });
}

/**
 * Runs `runCommand` in a transaction, or returns the stored reply if the actor already committed this key.
 * Nothing waits for the claim: a used key aborts the transaction, so PostgreSQL runs no statement behind it.
 */
export async function runOnce(
  context: ServerContext,
  origin: { actor: User; occurredAt?: string },
  claim: IdempotencyClaim | null,
  runCommand: (tx: UserTransaction) => Promise<unknown>,
): Promise<unknown> {
  if (!claim) return runTransaction(context, origin, runCommand);
  const userId = origin.actor.id;
  try {
    return await runTransaction(context, origin, async (tx) => {
      insertKey(tx, { userId, ...claim });
      const reply = await runCommand(tx);
      storeIdempotentReply(tx, claim.key, reply);
      return reply;
    });
  } catch (error) {
    if (isUsedKeyError(error)) return getStoredReply(context, userId, claim);
    throw error;
  }
}
