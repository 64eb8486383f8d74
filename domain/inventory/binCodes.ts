export const MAX_BIN_CODE_LENGTH = 40;

/** Returns a string whose code unit order is the natural order of `binCode`. `A-2` and `a-02` share a key. */
export function getBinSortKey(binCode: string): string {
  return binCode.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(MAX_BIN_CODE_LENGTH, '0'));
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Natural order, case-insensitive, null last: `A-2` precedes `A-10`. Independent of locale and engine. */
export function compareBinCodes(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return (
    compareStrings(getBinSortKey(left), getBinSortKey(right)) ||
    compareStrings(left.toUpperCase(), right.toUpperCase())
  );
}
