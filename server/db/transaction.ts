import type { PoolClient } from 'pg';

import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';

import { createDatabase, type Database } from './pool';

type CommitCallback = (context: ServerContext) => Promise<void>;

/** What every service function that writes takes as its first parameter. It gives no access to adapters. */
export interface Transaction<Actor extends User | null = User | null> {
  db: Database;
  /** Null in a job. */
  actor: Actor;
  /** When the user acted, which for a queued command is earlier than now. */
  occurredAt: string;
  /** Publishes a change event after the commit. */
  recordChange: (entityType: EntityType, id: string) => void;
  /** Runs `callback` inside the transaction, after its other writes. */
  runBeforeCommit: (callback: () => Promise<void>) => void;
  /** Runs `callback` after the commit and before the reply. Its failure is logged and does not fail the write. */
  runAfterCommit: (callback: CommitCallback) => void;
}

export type UserTransaction = Transaction<User>;

const databasesByClient = new WeakMap<PoolClient, Database>();

async function commitOrRollBack<Result>(
  { pool }: ServerContext,
  runStatements: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  try {
    await client.query('begin');
    const result = await runStatements(db);
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('transaction was rolled back after a caught database error');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

function clampToNow(occurredAt: string | undefined): string {
  const nowMs = Date.now();
  return new Date(occurredAt ? Math.min(Date.parse(occurredAt), nowMs) : nowMs).toISOString();
}

export async function runTransaction<Actor extends User | null, Result>(
  context: ServerContext,
  origin: { actor: Actor; occurredAt?: string },
  runWrites: (tx: Transaction<Actor>) => Promise<Result>,
): Promise<Result> {
  const changes: ChangeEvent[] = [];
  const commitCallbacks: CommitCallback[] = [];
  const finalWrites: (() => Promise<void>)[] = [];
  const result = await commitOrRollBack(context, async (db) => {
    const writeResult = await runWrites({
      db,
      actor: origin.actor,
      occurredAt: clampToNow(origin.occurredAt),
      recordChange: (entityType, id) => changes.push({ entityType, id }),
      runBeforeCommit: (callback) => finalWrites.push(callback),
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    });
    for (const runWrite of finalWrites) await runWrite();
    return writeResult;
  });
  context.publishChanges(changes);
  for (const callback of commitCallbacks) {
    await callback(context).catch((error: unknown) =>
      context.logger.error({ error }, 'commit callback failed'),
    );
  }
  return result;
}
