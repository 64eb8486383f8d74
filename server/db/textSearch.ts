import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getSearchWord, truncatePrefix, type SortedWordNumber } from './columns';
import { matchSearchTerm } from './conditions';
import { NO_SEARCH, type SearchConditions } from './search';

/** The markers of `extract_trigrams`: inside a word, and at the start of the first, the second or a later word. */
const TRIGRAM_MARKERS = ['', ' 1', ' 2', ' 3'];

const TRIGRAM_LENGTH = 3;

const SHORT_WORDS_PATTERN = /^[a-z]{1,2}(\s+[a-z]{1,2})*$/i;

interface TextSearchOptions {
  /** A term that has only words of one or two letters matches the start of words, and nowhere else. */
  isTypeAhead?: boolean;
  /** The words of the search column that have an index on `definePrefixKey`. */
  sortedWordNumbers?: readonly SortedWordNumber[];
  /** A shorter word is looked up only if the term has no other. Use 2 if no pair of characters is in most rows. */
  minIndexedWordLength?: number;
}

/** Returns the words of at least `minLength` characters, or all of them if none is that long. */
function preferLongWords(words: string[], minLength: number): string[] {
  const longWords = words.filter((word) => word.length >= minLength);
  return longWords.length > 0 ? longWords : words;
}

function matchWordStarts(searchColumn: SQLWrapper, words: readonly string[]): SQL | undefined {
  const prefixes = words.map((word) => word.toLowerCase());
  return and(
    ...prefixes.map((prefix) =>
      or(...[`${prefix}%`, `% ${prefix}%`].map((pattern) => sql`${searchColumn} like ${pattern}`)),
    ),
  );
}

/** The conditions for `searchPage` that equal `matchSearchTerm`, for a column with a `defineSearchIndex`. */
export function matchIndexedText(
  searchColumn: SQLWrapper,
  searchTerm: string | undefined = '',
  {
    isTypeAhead = false,
    sortedWordNumbers = [],
    minIndexedWordLength = TRIGRAM_LENGTH,
  }: TextSearchOptions = {},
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
  const indexedWords = preferLongWords(words, minIndexedWordLength);
  // The trigrams of several long words select fewer rows than the prefix of one.
  const [mainWord = '', ...otherLongWords] = preferLongWords(indexedWords, TRIGRAM_LENGTH);
  const prefixWordNumbers = otherLongWords.length === 0 ? sortedWordNumbers : [];
  const trigramQueries = indexedWords.map((word) => {
    const markers = TRIGRAM_MARKERS.filter((_, wordNumber) =>
      wordNumber === 0
        ? !isWordStart
        : word !== mainWord || !prefixWordNumbers.some((number) => number === wordNumber),
    );
    return sql`build_trigram_query(normalize_word(${word}), ${sql.param(markers)})`;
  });
  const trigramCondition = sql`extract_trigrams(${searchColumn}) @@ (${sql.join(trigramQueries, sql` && `)})`;

  const prefixLookups = prefixWordNumbers.map((wordNumber) => {
    const prefixKey = getSearchWord(wordNumber, searchColumn);
    const prefix = truncatePrefix(sql`normalize_word(${mainWord})`);
    return { condition: sql`starts_with(${prefixKey}, ${prefix}) and ${recheckCondition}`, prefixKey };
  });
  return {
    indexLookups: [{ condition: sql`${trigramCondition} and ${recheckCondition}` }, ...prefixLookups],
    rowCondition,
  };
}
