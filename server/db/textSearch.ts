import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm';

import { getSearchWord, truncatePrefix, type SortedWordNumber } from './columns';
import { matchSearchTerm } from './conditions';
import { NO_SEARCH, type SearchConditions } from './search';
import { getOnlyRow } from './statements';

/** The markers of `extract_trigrams`: inside a word, and at the start of the first, the second or a later word. */
const TRIGRAM_MARKERS = ['', ' 1', ' 2', ' 3'];

const SHORT_WORDS_PATTERN = /^[a-z]{1,2}(\s+[a-z]{1,2})*$/i;

interface TextSearchOptions {
  /** A term that has only words of one or two letters matches the start of words, and nowhere else. */
  isTypeAhead?: boolean;
  /** The words of the search column that have an index on `definePrefixKey`. */
  sortedWordNumbers?: readonly SortedWordNumber[];
  /** A shorter word is looked up only if the term has no other. Use 2 if no pair of characters is in most rows. */
  minIndexedWordLength?: number;
}

function matchWordStarts(searchColumn: Column, words: readonly string[]): SQL | undefined {
  const prefixes = words.map((word) => word.toLowerCase());
  return and(
    ...prefixes.map((prefix) => or(like(searchColumn, `${prefix}%`), like(searchColumn, `% ${prefix}%`))),
  );
}

/** The conditions for `searchPage` that equal `matchSearchTerm`, for a column with a `defineSearchIndex`. */
export function matchIndexedText(
  searchColumn: Column,
  searchTerm: string | undefined = '',
  { isTypeAhead = false, sortedWordNumbers = [], minIndexedWordLength = 3 }: TextSearchOptions = {},
): SearchConditions {
  const words = searchTerm.match(/\S+/g);
  if (!words) return NO_SEARCH;
  const isWordStart = isTypeAhead && SHORT_WORDS_PATTERN.test(searchTerm);
  const rowCondition = isWordStart
    ? matchWordStarts(searchColumn, words)
    : matchSearchTerm(searchColumn, searchTerm);
  // Without `coalesce`, the planner would count the selectivity of the term twice.
  const recheckCondition = sql`coalesce(${rowCondition}, false)`;

  // A word shorter than a trigram is looked up by prefix, which cannot skip the rows that other words exclude.
  const longWords = words.filter((word) => word.length >= minIndexedWordLength);
  const indexedWords = (longWords.length > 0 ? longWords : words).map((word) => sql`normalize_word(${word})`);
  const prefixWordNumbers = indexedWords.length === 1 ? sortedWordNumbers : [];
  const markers = TRIGRAM_MARKERS.filter((_, wordNumber) =>
    wordNumber === 0 ? !isWordStart : !prefixWordNumbers.some((number) => number === wordNumber),
  );
  const trigramQueries = indexedWords.map((word) => sql`build_trigram_query(${word}, ${sql.param(markers)})`);
  const trigramCondition = sql`extract_trigrams(${searchColumn}) @@ (${sql.join(trigramQueries, sql` && `)})`;

  const prefixLookups = prefixWordNumbers.map(getSearchWord).map((prefixKey) => ({
    condition: sql`starts_with(${prefixKey}, ${truncatePrefix(getOnlyRow(indexedWords))}) and ${recheckCondition}`,
    prefixKey,
  }));
  return {
    indexLookups: [{ condition: sql`${trigramCondition} and ${recheckCondition}` }, ...prefixLookups],
    rowCondition,
  };
}
