import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { EntityType } from '@/domain/api/changeEvents';

import type { Transaction } from './transaction';

export type RowUpdate = { id: string } & Record<string, unknown>;

/** Updates versioned rows in one statement. A column that an update omits keeps its stored value. */
export async function updateRows(
  tx: Transaction,
  table: PgTable,
  entityType: EntityType,
  updates: readonly RowUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    updates.some((update) => key in update),
  );
  const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  const assignments = columns
    .filter(([key]) => key !== 'id')
    .map(([key]) => `"${toSnakeCase(key)}" = coalesce(input."${key}", stored."${toSnakeCase(key)}")`);
  await tx.db.execute(sql`
    update ${table} as stored set ${sql.raw([...assignments, 'version = version + 1'].join(', '))}
    from json_to_recordset(${JSON.stringify(updates)}) as input (${sql.raw(recordType)})
    where stored.id = input.id`);
  for (const { id } of updates) tx.recordChange(entityType, id);
}
