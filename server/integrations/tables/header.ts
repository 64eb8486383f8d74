import { orderBy, uniq } from 'es-toolkit';

import { FileError } from './errors';
import { cleanCell, hasContent, type Cell, type Grid } from './grid';
import { CURRENCY } from './numbers';
import type { TableFile } from './tableFile';

const DELIVERY_PREFIXES = ['Delivery', 'Shipping', 'Ship to', 'Ship'];
const UNIT_SUFFIX_PATTERN = new RegExp(
  String.raw`(?:[(\[](?:${CURRENCY}|pcs|units|each)[)\]]|\p{Sc})$`,
  'iu',
);

/** The accepted header names of each column, in order of preference. */
export type ColumnNames<Key extends string> = Map<Key, readonly string[]>;

export interface Header<Key extends string> {
  grid: Grid;
  rowNumber: number;
  names: string[];
  columnIndexes: Map<Key, number>;
}

/** Letter case, spaces and word separators are not significant: `Unit price` equals `unit_price`. */
export function normalizeName(name: Cell): string {
  return String(cleanCell(name))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.:*\p{Pd}]/gu, '');
}

/** Returns the headers that give `names` for a delivery address, such as `Shipping city` for `City`. */
export function addDeliveryPrefixes(names: readonly string[]): string[] {
  return DELIVERY_PREFIXES.flatMap((prefix) => names.map((name) => `${prefix} ${name.toLowerCase()}`));
}

/** Reports whether one of the file's leading rows contains all of `names`. A nested array lists alternatives. */
export function hasHeaderNames(file: TableFile, names: readonly (string | readonly string[])[]): boolean {
  const expectedNames = names.map((alternatives) => [alternatives].flat().map(normalizeName));
  return file.grids.some((grid) =>
    grid.leadingRows.some((cells) => {
      const actualNames = cells.map(normalizeName);
      return expectedNames.every((alternatives) => alternatives.some((name) => actualNames.includes(name)));
    }),
  );
}

function matchColumns<Key extends string>(cells: Cell[], columnNames: ColumnNames<Key>): Map<Key, number> {
  const actualNames = cells.map(normalizeName);
  const bareNames = actualNames.map((name) => name.replace(UNIT_SUFFIX_PATTERN, ''));
  const columnIndexes = new Map<Key, number>();
  for (const [key, names] of columnNames) {
    const name = names.find((candidate) => actualNames.includes(candidate));
    // Of `Price (GBP)` and `Price (EUR)`, neither is matched.
    const bareName = names.find((candidate) => bareNames.filter((text) => text === candidate).length === 1);
    if (name) columnIndexes.set(key, actualNames.indexOf(name));
    else if (bareName) columnIndexes.set(key, bareNames.indexOf(bareName));
  }
  return columnIndexes;
}

/**
 * Returns the leading row that matches the most columns, or the widest row among equals.
 * `columnNames` holds normalised names.
 */
export function findHeader<Key extends string>(file: TableFile, columnNames: ColumnNames<Key>): Header<Key> {
  const rows = file.grids.flatMap((grid) =>
    grid.leadingRows.map((cells, index) => ({
      grid,
      cells,
      rowNumber: index + 1,
      columnIndexes: matchColumns(cells, columnNames),
      filledCellCount: cells.filter(hasContent).length,
    })),
  );
  const candidates = orderBy(rows, [(row) => row.columnIndexes.size, 'filledCellCount'], ['desc', 'desc']);
  const [best] = candidates;
  if (!best?.filledCellCount) throw new FileError({ code: 'empty_file' });
  const { grid, cells, rowNumber, columnIndexes } = best;

  const equalCandidates = candidates.filter(
    (candidate) => candidate.columnIndexes.size === columnIndexes.size,
  );
  const sheetNames = uniq(equalCandidates.flatMap((candidate) => candidate.grid.sheetName ?? []));
  if (columnIndexes.size > 0 && sheetNames.length > 1)
    throw new FileError({ code: 'ambiguous_sheet', sheetNames });

  const names = cells.map((cell) => String(cleanCell(cell)));
  const normalizedNames = names.map(normalizeName);
  for (const index of columnIndexes.values()) {
    const column = names[index] ?? '';
    if (normalizedNames.lastIndexOf(normalizeName(column)) !== index) {
      throw new FileError({ code: 'duplicate_column', column });
    }
  }
  return { grid, rowNumber, names, columnIndexes };
}
