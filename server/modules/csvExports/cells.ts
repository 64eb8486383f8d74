/** Also matches text that is already escaped, so that a reader can always remove one apostrophe. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Identifiers that a spreadsheet would convert to a date or to a different number. */
const CONVERTIBLE_PATTERN = new RegExp(
  String.raw`^(?![1-9]\d{0,10}$)(?:[\d.(][\d.,/:() e-]*|\d*[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[ -]?\d*)$`,
  'i',
);

function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** `="007"` displays as `007`. `CONVERTIBLE_PATTERN` admits no quotation mark, so the text stays a literal. */
function escapeIdentifier(text: string): string {
  if (/\d/.test(text) && CONVERTIBLE_PATTERN.test(text)) return `="${text}"`;
  return /^['’]/.test(text) ? `'${text}` : escapeText(text);
}

export type CellType = 'text' | 'identifier' | 'number' | 'instant';

/** Returns the CSV field that a spreadsheet displays as `text`, and that the table reader reads back as it. */
export function escapeCell(text: string | null | undefined, type: CellType = 'text'): string {
  if (!text) return '';
  if (type === 'identifier') return escapeIdentifier(text);
  return type === 'text' ? escapeText(text) : text;
}
