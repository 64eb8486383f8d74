import { getTableColumns, getTableName, sql, type InferInsertModel, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';

import type { Database } from './pool';

const dialect = new PgDialect({ casing: 'snake_case' });

/** Renders a `fragment` without parameters once, instead of in each query that contains it. */
export function renderSql<Value>(fragment: SQL): SQL<Value> {
  const query = dialect.sqlToQuery(fragment);
  if (query.params.length > 0)
    throw new Error(`fragment has ${query.params.length} parameters: ${query.sql}`);
  return sql<Value>`${sql.raw(query.sql)}`;
}

/**
 * Defines a frequently used query that is built and planned once. It is cached per `Database`, because
 * a statement prepared on the pool would run outside the caller's transaction.
 */
export function defineStatement<Statement>(
  name: string,
  buildQuery: (db: Database) => { prepare: (name: string) => Statement },
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? buildQuery(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}

/** The same as `defineStatement`, for SQL that the query builder cannot express. */
export function defineSqlStatement<Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): (db: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  return async (db, placeholderValues) => {
    const result = await db._.session
      .prepareQuery<{ execute: QueryResult<Row>; all: never; values: never }>(query, undefined, name, false)
      .execute(placeholderValues);
    return result.rows;
  };
}

/**
 * An array parameter of a prepared statement. The subquery hides its length, so that PostgreSQL keeps one
 * plan instead of planning each call.
 */
export function createArrayPlaceholder(name: string, elementType: 'uuid' | 'text' | 'timestamptz'): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}

const insertsBySignature = new Map<string, ReturnType<typeof defineSqlStatement>>();

/**
 * Inserts any number of rows as one JSON parameter, which avoids the 65,535-parameter limit and the cost
 * of building a `VALUES` list. A column that no row sets gets its default; one that only some rows set
 * is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
  conflictClause?: SQL,
): Promise<void> {
  if (rows.length === 0) return;
  const records: readonly Record<string, unknown>[] = rows;
  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(([key]) =>
    records.some((record) => record[key] !== undefined),
  );
  const rowsJson = JSON.stringify(rows);

  function buildInsert(rowsParameter: unknown): SQL {
    const targetList = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', ');
    const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
    return sql`
      insert into ${sql.identifier(getTableName(table))} (${sql.raw(targetList)})
      select * from json_to_recordset(${rowsParameter}) as input (${sql.raw(recordType)})
      ${conflictClause}`;
  }

  if (conflictClause) {
    await db.execute(buildInsert(rowsJson));
    return;
  }
  const signature = [getTableName(table), ...columns.map(([key]) => key)].join();
  const runInsert =
    insertsBySignature.get(signature) ??
    defineSqlStatement(`insert_rows_${insertsBySignature.size}`, buildInsert(sql.placeholder('rowsJson')));
  insertsBySignature.set(signature, runInsert);
  await runInsert(db, { rowsJson });
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
