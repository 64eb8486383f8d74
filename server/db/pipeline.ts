import { DrizzleQueryError, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import pg, { type Pool, type PoolClient, type QueryConfig, type QueryResult } from 'pg';

import { createDatabase, type Database } from './pool';
import { canJoinBatch, getBatchQuery, type QueuedStatement, type StatementQueue } from './queuedStatements';

/** `deferrable` has no effect on a transaction that can write, so it serves as a flag that SQL can test. */
const BEGIN_STATEMENT = 'begin deferrable';
export const isInTransaction = sql`current_setting('transaction_deferrable')::boolean`;

const ABORTED_TRANSACTION_SQL_STATE = '25P02';

export interface TransactionConnection extends StatementQueue {
  /** Sends each query behind the queued statements. */
  db: Database;
}

/** Runs the transactions of one connection. The statements of a tick share one write to its socket. */
class Pipeline implements TransactionConnection {
  readonly db: Database;
  /** The first error of `begin` or of a queued statement. */
  firstError: Error | undefined;
  private batch: QueuedStatement[] = [];
  private lastBatchResult = Promise.resolve();
  private pendingBegin: Promise<unknown> | undefined;
  private hasHeldQuery = false;
  private isCorked = false;
  private isOpen = false;

  constructor(private readonly client: PoolClient) {
    // Drizzle calls no other method of its client.
    this.db = createDatabase({ query: this.runQuery.bind(this) } as PoolClient);
  }

  beginTransaction(): void {
    this.isOpen = true;
    this.hasHeldQuery = false;
    this.pendingBegin = this.sendQuery(BEGIN_STATEMENT);
    this.pendingBegin.then(
      () => (this.pendingBegin = undefined),
      (error: Error) => (this.firstError = error),
    );
  }

  readonly queueStatement = (statement: QueuedStatement): void => {
    this.assertOpenTransaction();
    if (!canJoinBatch(this.batch, statement)) this.sendBatch();
    this.batch.push(statement);
    this.corkUntilNextTick();
  };

  /** Returns the command that ran, which is `ROLLBACK` for the `commit` of an aborted transaction. */
  async endTransaction(statement: 'commit' | 'rollback'): Promise<string> {
    this.isOpen = false;
    this.sendBatch();
    try {
      const { command } = await this.sendQuery(statement);
      return command;
    } finally {
      await this.lastBatchResult;
    }
  }

  /** When one branch of a `Promise.all` fails, the others continue, and their writes would commit by themselves. */
  private assertOpenTransaction(): void {
    if (!this.isOpen) throw new Error('statement was issued after its transaction ended');
  }

  private corkUntilNextTick(): void {
    if (this.isCorked) return;
    const { stream } = this.client.connection;
    this.isCorked = true;
    stream.cork();
    process.nextTick(() => {
      this.sendBatch();
      this.isCorked = false;
      stream.uncork();
    });
  }

  private sendQuery(
    query: string | QueryConfig,
    parameters?: unknown[],
    canWrite = true,
  ): Promise<QueryResult> {
    // If `begin` failed, as when an operator cancels it, each statement behind it would commit by itself.
    if (this.pendingBegin && (canWrite || this.hasHeldQuery)) {
      this.hasHeldQuery = true;
      return this.pendingBegin.then(() => this.sendQuery(query, parameters));
    }
    this.corkUntilNextTick();
    return this.client.query(query, parameters);
  }

  private runQuery(query: string | QueryConfig, parameters?: unknown[]): Promise<QueryResult> {
    this.assertOpenTransaction();
    this.sendBatch();
    return this.sendQuery(query, parameters);
  }

  private sendBatch(): void {
    const statements = this.batch;
    if (statements.length === 0) return;
    this.batch = [];
    const query = getBatchQuery(statements);
    this.lastBatchResult = this.sendQuery(
      query,
      statements.flatMap(({ parameters }) => parameters),
      statements[0]?.definition.kind === 'write',
    ).then(
      ({ rows: [row] }: QueryResult<{ results: never[][] }>) =>
        statements.forEach(({ handleRows }, index) => handleRows?.(row?.results[index] ?? [])),
      (cause: Error) => {
        const error = new DrizzleQueryError(query.text, [], cause);
        const isConsequence =
          cause instanceof pg.DatabaseError && cause.code === ABORTED_TRANSACTION_SQL_STATE;
        if (!isConsequence) this.firstError ??= error;
        for (const { handleError } of statements) handleError?.(error);
      },
    );
  }
}

const pipelinesByClient = new WeakMap<PoolClient, Pipeline>();

/** Sends `begin` with the first statements of `runStatements`, and `commit` with the last. */
export async function commitOrRollBack<Result>(
  pool: Pool,
  runStatements: (connection: TransactionConnection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const pipeline = pipelinesByClient.get(client) ?? new Pipeline(client);
  pipelinesByClient.set(client, pipeline);
  let endCommand: string | void = undefined;
  try {
    pipeline.beginTransaction();
    const result = await runStatements(pipeline);
    endCommand = await pipeline.endTransaction('commit');
    if (endCommand !== 'COMMIT') throw new Error('transaction was rolled back after a caught database error');
    return result;
  } catch (error) {
    // Code that is still running must not reach the connection's next transaction through this pipeline.
    pipelinesByClient.delete(client);
    endCommand ??= await pipeline.endTransaction('rollback').catch(noop);
    throw pipeline.firstError ?? error;
  } finally {
    // A connection whose transaction may still be open is closed.
    client.release(endCommand === undefined);
  }
}
