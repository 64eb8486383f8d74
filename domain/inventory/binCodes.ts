import { range, zip } from 'es-toolkit';

import { createRequiredTextSchema } from '@/domain/common/schemas';

export const MAX_BIN_CODE_LENGTH = 40;

export const binCodeSchema = createRequiredTextSchema(MAX_BIN_CODE_LENGTH).toUpperCase();

/** Returns a string whose code unit order is the natural order of `binCode`. `A-2` and `a-02` share a key. */
function getBinSortKey(binCode: string): string {
  return binCode.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(MAX_BIN_CODE_LENGTH, '0'));
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Null sorts last, and codes that share a `getBinSortKey` sort by their text. */
function getFullSortKey(binCode: string | null): string {
  return binCode === null ? '1' : `0${getBinSortKey(binCode)}\0${binCode.toUpperCase()}`;
}

/** Natural order, case-insensitive, null last: `A-2` precedes `A-10`. Independent of locale and engine. */
export function compareBinCodes(left: string | null, right: string | null): number {
  return compareStrings(getFullSortKey(left), getFullSortKey(right));
}

/** Returns `items` in the order of `compareBinCodes`, and keeps the order of equal ones. It parses each code once. */
export function sortByBinCode<Item extends { binCode: string | null }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getFullSortKey(item.binCode) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

export interface BinRange {
  fromBinCode: string;
  toBinCode: string;
}

function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Inclusive, also of the subdivisions of `toBinCode`: `A` to `B` has `B-10`, but not `BAY`. */
export function isBinInRange(binCode: string, { fromBinCode, toBinCode }: BinRange): boolean {
  const key = getBinSortKey(binCode);
  const endKey = getBinSortKey(toBinCode);
  const isSubdivision =
    key.startsWith(endKey) && !(isLetter(endKey.slice(-1)) && isLetter(key.charAt(endKey.length)));
  return key >= getBinSortKey(fromBinCode) && (key <= endKey || isSubdivision);
}

/** Returns at most `maxCount` values of one segment, or none when the segments form no ascending range. */
function expandSegment(first: string, last: string, maxCount: number): string[] {
  if (first === last) return [first];
  function listValues(start: number, end: number): number[] {
    return range(start, Math.min(end + 1, start + maxCount));
  }
  if (/^\d{1,9}$/.test(first) && /^\d{1,9}$/.test(last))
    return listValues(Number(first), Number(last)).map((value) => String(value).padStart(first.length, '0'));
  if (!/^[A-Z]{2}$/.test(first + last)) return [];
  return listValues(first.charCodeAt(0), last.charCodeAt(0)).map((value) => String.fromCharCode(value));
}

/**
 * Lists the first `maxCount` codes of a range, in which each number and each single letter counts up
 * independently: `A-1` to `B-2` gives `A-1`, `A-2`, `B-1`, `B-2`. Empty when the ends differ in pattern.
 */
export function expandBinRange({ fromBinCode, toBinCode }: BinRange, maxCount: number): string[] {
  const [firstSegments = [], lastSegments = []] = [fromBinCode, toBinCode].map(
    (binCode): string[] => binCode.toUpperCase().match(/\d+|[A-Z]+|[^\dA-Z]+/g) ?? [],
  );
  if (firstSegments.length === 0 || firstSegments.length !== lastSegments.length) return [];
  return zip(firstSegments, lastSegments).reduce(
    (prefixes, [first, last]) => {
      const values = expandSegment(first, last, maxCount);
      return prefixes
        .slice(0, Math.ceil(maxCount / values.length))
        .flatMap((prefix) => values.map((value) => prefix + value))
        .slice(0, maxCount);
    },
    [''],
  );
}
