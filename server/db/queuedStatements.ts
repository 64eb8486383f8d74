import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { dialect } from './statements';

interface StatementDefinition {
  id: number;
  kind: 'lock' | 'read' | 'write';
  statement: SQL;
  tables: readonly PgTable[];
}

/** pg cannot fail to encode these, so a queued statement is either sent or lost with its connection. */
export type PlaceholderValues = Record<
  string,
  string | number | boolean | null | undefined | readonly (string | number)[]
>;

export interface QueuedStatement {
  definition: StatementDefinition;
  parameters: unknown[];
  handleRows?: (rows: never[]) => void;
  handleError?: (error: unknown) => void;
}

export interface StatementQueue {
  queueStatement: (statement: QueuedStatement) => void;
}

type Handlers = Pick<QueuedStatement, 'handleRows' | 'handleError'>;

let definitionCount = 0;

function defineQueuedStatement(
  kind: StatementDefinition['kind'],
  statement: SQL,
  tables: readonly PgTable[] = [],
): (tx: StatementQueue, values: PlaceholderValues, handlers?: Handlers) => void {
  const definition = { id: definitionCount++, kind, statement, tables };
  const { params } = dialect.sqlToQuery(statement);
  return (tx, values, handlers) =>
    tx.queueStatement({ definition, parameters: fillPlaceholders(params, values), ...handlers });
}

/**
 * Defines a statement that only takes row locks, and that nothing waits for. It can be sent before `begin` has
 * succeeded, so one that locks a row by inserting it needs the condition `isInTransaction`. Consecutive locks
 * are sent as one statement, so its parameters must name the rows. It must yield rows, as with `returning 1`.
 */
export function defineQueuedLock(statement: SQL): (tx: StatementQueue, values: PlaceholderValues) => void {
  return defineQueuedStatement('lock', statement);
}

/**
 * Defines a query without locks or effects. Those that are started together are sent as one statement.
 * The rows are decoded from JSON, so select an instant with `formatInstant` and a decimal as text.
 */
export function defineQueuedRead<Row>(
  query: SQL,
): (tx: StatementQueue, values: PlaceholderValues) => Promise<Row[]> {
  const queueRead = defineQueuedStatement('read', query);
  return (tx, values) =>
    new Promise((handleRows, handleError) => queueRead(tx, values, { handleRows, handleError }));
}

/**
 * Defines a write that nothing waits for. Later statements see its effect, and its error fails the transaction.
 * Consecutive writes are sent as one statement unless they share one of `tables`, which are all that
 * `statement` reads or writes. It must yield rows, as with `returning 1`.
 *
 * `handleRows` may run after the commit was sent, so it can only call `recordChange` and `runAfterCommit`.
 */
export function defineQueuedWrite<Row = never>(
  tables: readonly PgTable[],
  statement: SQL,
): (tx: StatementQueue, values: PlaceholderValues, handleRows?: (rows: Row[]) => void) => void {
  const queueWrite = defineQueuedStatement('write', statement, tables);
  return (tx, values, handleRows) => queueWrite(tx, values, { handleRows });
}

/** The parts of one statement share a snapshot, so none sees another's effect or what its lock waited for. */
export function canJoinBatch(batch: readonly QueuedStatement[], { definition }: QueuedStatement): boolean {
  return batch.every(
    ({ definition: other }) =>
      other !== definition &&
      other.kind === definition.kind &&
      !other.tables.some((table) => definition.tables.includes(table)),
  );
}

function combineStatements(batch: readonly QueuedStatement[]): SQL {
  const parts = batch.map(({ definition, handleRows }, index) => {
    const name = sql.identifier(`part_${index}`);
    return {
      declaration: sql`${name} as (${definition.statement})`,
      // Reading each part to its end runs them in this order, and so keeps the order of their locks and errors.
      result: handleRows
        ? sql`array(select ${name} from ${name})`
        : sql`exists (select from ${name} offset 1e15)`,
    };
  });
  const [declarations, results] = [parts.map((part) => part.declaration), parts.map((part) => part.result)];
  return sql`with ${sql.join(declarations, sql`, `)} select json_build_array(${sql.join(results, sql`, `)}) as results`;
}

const queriesBySignature = new Map<string, { name: string; text: string }>();

/** Returns the prepared statement that runs `batch`. Its column `results` has an element per statement. */
export function getBatchQuery(batch: readonly QueuedStatement[]): { name: string; text: string } {
  const signature = batch.map(({ definition, handleRows }) => `${definition.id}:${!handleRows}`).join();
  const query = queriesBySignature.get(signature) ?? {
    name: `batch_${queriesBySignature.size}`,
    text: dialect.sqlToQuery(combineStatements(batch)).sql,
  };
  queriesBySignature.set(signature, query);
  return query;
}
