/** A number comes from a numeric XLSX cell, and so has no notation to resolve. */
export type Cell = string | number;

export const HEADER_SEARCH_ROW_COUNT = 100;

/** One candidate reading of a file as rows: a sheet of a workbook, or text split at one delimiter. */
export interface Grid {
  sheetName?: string;
  delimiter?: string;
  /** The first `HEADER_SEARCH_ROW_COUNT` rows. */
  leadingRows: Cell[][];
  visitRows(visitRow: (cells: Cell[], rowNumber: number) => void, hasLiteralQuotes: boolean): void;
}

/** Trims the text, composes accents, and removes control and zero-width characters. */
export function cleanCell(cell: Cell = ''): Cell {
  if (typeof cell === 'number' || cell === '') return cell;
  if (!/[^ -~]/.test(cell)) return cell.trim();
  return cell
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu, '')
    .replace(/[\t\u00A0\u202F]/g, ' ')
    .normalize('NFC')
    .trim();
}

export function hasContent(cell: Cell): boolean {
  return cleanCell(cell) !== '';
}
