import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '@/server/db/pool';

/** A derived table. Its SQL runs in the company's time zone, so an instant cast to `date` is a business date. */
export interface Summary {
  table: PgTable;
  /** Selects every row of `table`, in its column order, from the source tables. */
  allRows: SQL;
  /** Recomputes the rows that the logged changes affect. */
  applyChanges: (db: Database) => Promise<void>;
}

/** A `with` clause that deletes the logged changes of `table` and names them `changes`. */
export function consumeChanges(table: PgTable): SQL {
  return sql`
    with changes as (
      delete from report_changes where summary = ${getTableName(table)} returning record_id, occurred_at
    )`;
}
