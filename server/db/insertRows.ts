import { getTableColumns, getTableName, sql, type InferInsertModel, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import { defineQueuedWrite, type StatementQueue } from './queuedStatements';

const insertsBySignature = new Map<string, ReturnType<typeof defineQueuedWrite>>();

function buildInsert(table: PgTable, keys: readonly string[], conflictClause: string): SQL {
  const columns = getTableColumns(table);
  const targetList = keys.map((key) => `"${toSnakeCase(key)}"`).join(', ');
  const recordType = keys.map((key) => `"${key}" ${columns[key]?.getSQLType()}`).join(', ');
  return sql`
    insert into ${table} (${sql.raw(targetList)})
    select * from json_to_recordset(${sql.placeholder('rows')}) as input (${sql.raw(recordType)})
    ${sql.raw(conflictClause)} returning 1`;
}

/**
 * Queues the insert of any number of rows as one JSON parameter, which avoids the 65,535-parameter limit and
 * the cost of building a `VALUES` list. A column that no row sets gets its default; one that only some rows
 * set is null in the others. `conflictClause` is constant SQL.
 */
export function insertRows<Table extends PgTable>(
  tx: StatementQueue,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
  conflictClause = '',
): void {
  if (rows.length === 0) return;
  const records: readonly Record<string, unknown>[] = rows;
  const keys = Object.keys(getTableColumns(table)).filter((key) =>
    records.some((record) => record[key] !== undefined),
  );
  const signature = `${getTableName(table)} ${keys.join()} ${conflictClause}`;
  const queueInsert =
    insertsBySignature.get(signature) ?? defineQueuedWrite([table], buildInsert(table, keys, conflictClause));
  insertsBySignature.set(signature, queueInsert);
  queueInsert(tx, { rows: JSON.stringify(rows) });
}
