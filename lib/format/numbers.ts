import { memoize } from 'es-toolkit';

// Plain "en" gives $, £ and € their short symbols and keeps other dollars distinct (CA$, A$).
const LOCALE = 'en';

const getDecimalFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat(LOCALE, { maximumFractionDigits }),
);
const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat(LOCALE, { style: 'currency', currency }),
);

export function formatNumber(value: number, maximumFractionDigits = 1): string {
  // Most values are small counts, and the first `Intl.NumberFormat` takes several frames to create.
  if (Number.isInteger(value) && Math.abs(value) < 1_000) return String(value);
  return getDecimalFormat(maximumFractionDigits).format(value);
}

export function formatMoney(amount: string | number, currency: string): string {
  return getCurrencyFormat(currency).format(Number(amount));
}

/** Returns what `formatMoney` puts before the digits, such as "£" or "SEK". */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/\s*[0.]+$/, '');
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatBoxCount(boxCount: number): string {
  return formatCount(boxCount, 'box', 'boxes');
}

export function formatPartOfWhole(part: number, whole: number): string {
  return `${formatNumber(part)} of ${formatNumber(whole)}`;
}

/** The caption of a list that omits `count` items. */
export function formatRemainder(count: number): string | undefined {
  return count > 0 ? `And ${formatNumber(count)} more.` : undefined;
}

/**
 * Parses typed text: null when it is blank, NaN when it is not a number. A comma is a decimal separator,
 * as on European keypads, except before exactly three digits, where it could also group thousands.
 */
export function parseNumberText(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (!/^[+-]?\d*(?:[.,]\d*)?$/.test(trimmedText) || /,\d{3}$/.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(',', '.'));
}
