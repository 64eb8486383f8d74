import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';

import type { Database } from './pool';

export const dialect = new PgDialect({ casing: 'snake_case' });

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
  const getStatement = defineStatement(name, ({ _: { session } }) => ({
    prepare: () =>
      session.prepareQuery<{ execute: QueryResult<Row>; all: never; values: never }>(
        query,
        undefined,
        name,
        false,
      ),
  }));
  return async (db, placeholderValues) => (await getStatement(db).execute(placeholderValues)).rows;
}

/**
 * An array parameter of a prepared statement. The subquery hides its length, so that PostgreSQL keeps one
 * plan instead of planning each call.
 */
export function createArrayPlaceholder(
  name: string,
  elementType: 'uuid' | 'int' | 'text' | 'timestamptz',
): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
