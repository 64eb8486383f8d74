import { noop } from 'es-toolkit';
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
  /**
   * Sends one statement without waiting for its result, which saves a round trip. Later statements see its
   * effect, and its error fails the transaction. `runStatement` must send it before its first `await`.
   */
  pipelineStatement: (runStatement: () => Promise<unknown>) => void;
  /** Publishes a change event after the commit. */
  recordChange: (entityType: EntityType, id: string) => void;
  /** Runs `callback` inside the transaction, after its other writes. */
  runBeforeCommit: (callback: () => Promise<void>) => void;
  /** Runs `callback` after the commit and before the reply. Its failure is logged and does not fail the write. */
  runAfterCommit: (callback: CommitCallback) => void;
}

export type UserTransaction = Transaction<User>;

const databasesByClient = new WeakMap<PoolClient, Database>();

type StatementRunner<Result> = (connection: Pick<Transaction, 'db' | 'pipelineStatement'>) => Promise<Result>;

async function runPipelined<Result>(
  client: PoolClient,
  runStatements: StatementRunner<Result>,
): Promise<Result> {
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  const pendingResults: Promise<unknown>[] = [];

  function pipelineStatement(runStatement: () => Promise<unknown>): void {
    // The statements of one tick share a single write to the socket.
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    // `then` starts a Drizzle query builder, which would run again for each further `await`.
    const pendingResult = runStatement().then(noop);
    pendingResult.catch(noop);
    pendingResults.push(pendingResult);
  }

  try {
    return await runStatements({ db, pipelineStatement });
  } finally {
    // The first failure is the cause: every statement after it reports only an aborted transaction.
    for (const pendingResult of pendingResults) await pendingResult;
  }
}

async function commitOrRollBack<Result>(
  { pool }: ServerContext,
  runStatements: StatementRunner<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await runPipelined(client, runStatements);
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
  const result = await commitOrRollBack(context, async ({ db, pipelineStatement }) => {
    const writeResult = await runWrites({
      db,
      pipelineStatement,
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
