import { sql, type SQL } from 'drizzle-orm';

/** A scalar subquery: the only row of `query` as a JSON object. */
export function selectJsonRow(query: SQL): SQL {
  return sql`(select to_json(item) from (${query}) as item)`;
}

/** A scalar subquery: the rows of `query`, in its order, as a JSON array. */
export function selectJsonRows(query: SQL): SQL {
  return sql`to_json(array(select item from (${query}) as item))`;
}

export function buildJsonRecord<Key extends string>(keys: readonly Key[], getValue: (key: Key) => SQL): SQL {
  const entries = keys.map((key) => sql`${key}::text, ${getValue(key)}`);
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}
