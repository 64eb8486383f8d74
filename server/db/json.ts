import { Column, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { renderSql } from './statements';

type JsonFields = Record<string, Column | SQL>;

/** A `Value` that PostgreSQL has serialized. As a reply it is sent unparsed, which a large one needs. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parseValue(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function joinJsonTexts<Value>(items: readonly JsonText<Value>[]): JsonText<Value[]> {
  return new JsonText(`[${items.map((item) => item.text).join()}]`);
}

/** Selects a JSON value without parsing it. */
export function selectJsonText<Value>(value: SQL<Value>): SQL<JsonText<Value>> {
  return renderSql(sql`${value}::text`).mapWith((text: string) => new JsonText<Value>(text));
}

/** Formats a `timestamptz` as `Date.toISOString` does. */
export function formatInstant(instant: SQLWrapper): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function formatJsonValue(field: Column | SQL): SQLWrapper {
  const sqlType = field instanceof Column ? field.getSQLType() : '';
  if (sqlType.startsWith('timestamp')) return formatInstant(field);
  return sqlType.startsWith('numeric') ? sql`${field}::text` : field;
}

/**
 * Selects `fields` as one JSON value, which is decoded several times faster than as many columns.
 * Call it once per query definition. The fields can contain no parameter.
 */
export function selectJsonObject<Fields extends JsonFields>(fields: Fields): SQL<SelectResultFields<Fields>> {
  const columns = Object.entries(fields).map(
    ([key, field]) => sql`${formatJsonValue(field)} as ${sql.identifier(key)}`,
  );
  return renderSql(selectJsonRow(sql`select ${sql.join(columns, sql`, `)}`));
}

/** Selects the rows of `source`, the part of a query that follows `from`, as one JSON array. */
export function selectJsonArray<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
): SQL<SelectResultFields<Fields>[]> {
  return sql`to_json(array(select ${selectJsonObject(fields)} from ${renderSql(source)}))`;
}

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
