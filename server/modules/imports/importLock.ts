import { sql } from 'drizzle-orm';
import { Mutex } from 'es-toolkit';

import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';

/** A request's context, or a job's with a null `actor`. */
export type ImportContext = ServerContext & { actor: User | null };

/** Queues this process's imports before they take a pooled connection, so that they never exhaust the pool. */
const localMutex = new Mutex();

/** Serialises the writers of source orders and imported customers. Take it before any row lock. */
export async function lockImports({ db }: Transaction): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('order_imports'))`);
}

export async function runImportTransaction<Result>(
  context: ImportContext,
  runWrites: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  await localMutex.acquire();
  try {
    return await runTransaction(context, { actor: context.actor }, async (tx) => {
      await lockImports(tx);
      return runWrites(tx);
    });
  } finally {
    localMutex.release();
  }
}
