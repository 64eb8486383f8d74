/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  type PgSequence,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

/** An instant as an ISO 8601 string. Millisecond precision makes it round-trip exactly in a cursor. */
export const dateTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A decimal string. A nested relational query delivers it as a JSON number, exact up to 15 digits. */
export const money = customType<{ data: string; driverData: string | number }>({
  dataType: () => 'numeric(20, 2)',
  fromDriver: (value) => (typeof value === 'number' ? value.toFixed(2) : value),
});

export const binaryData = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** A unique code that users read, such as `SO-1001`: `prefix` and the next value of `sequence`. */
export function defineNumberColumn(prefix: string, sequence: PgSequence) {
  return text()
    .notNull()
    .unique()
    .default(sql.raw(`'${prefix}' || nextval('${sequence.seqName}')`));
}

/** A required foreign key. */
export function defineReferenceColumn(getTarget: () => AnyPgColumn) {
  return uuid().notNull().references(getTarget);
}

export function defineNowColumn() {
  return dateTime()
    .notNull()
    .default(sql`now()`);
}

export function defineVersionColumn() {
  return integer().notNull().default(1);
}

/** A stored copy of the SQL `expression` without case and accents, for `matchSearchTerm` and sorting. */
export function defineSearchColumn(expression: string) {
  return text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`normalize_text(${expression})`));
}

/** The index that `matchIndexedText` reads, for a table whose search column is `search_text` or `searchText`. */
export function defineSearchIndex(name: string, searchText = sql`search_text`) {
  return index(name)
    .using('gin', sql`extract_trigrams(${searchText})`)
    .with({ gin_pending_list_limit: 256 });
}

/** Identifies a word of `search_text` whose order is roughly that of its list, such as a sequential number. */
export type SortedWordNumber = 1 | 2;

/** Bounds the size of an index entry. */
export function truncatePrefix(word: SQL): SQL {
  return sql`left(${word}, 16)`;
}

export function getSearchWord(wordNumber: SortedWordNumber, searchText: SQLWrapper): SQL {
  return truncatePrefix(sql`split_part(${searchText}, ' ', ${sql.raw(String(wordNumber))})`);
}

/** An index key for the prefix lookups of `matchIndexedText`. The list's first sort column must follow it. */
export function definePrefixKey(wordNumber: SortedWordNumber, searchText = sql`search_text`): SQL {
  return sql`${getSearchWord(wordNumber, searchText)} text_pattern_ops`;
}

/** Text that sorts alphabetically, whatever its case or accents and whatever the database's locale. */
export const sortableText = customType<{ data: string }>({ dataType: () => 'text collate "und-x-icu"' });
