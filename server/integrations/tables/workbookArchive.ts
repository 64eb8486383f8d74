import { unzipSync, zipSync } from 'fflate';

import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';

import { FileError } from './errors';

/** read-excel-file allocates every cell of a sheet's bounding rectangle, including the empty ones. */
const MAX_CELL_COUNT = 20_000_000;

/** Matches the opening tag of a row or cell that has content, and captures its column letters and row number. */
const REFERENCE_PATTERN =
  /<(?:\w+:)?(?:row|c)\s(?:[^<>]{0,200}?\s)?r=["']([A-Z]*)(\d+)["'][^<>]{0,200}(?<!\/)>/g;

function assertWithinLimit(count: number, maxCount: number): void {
  if (count > maxCount) throw new FileError({ code: 'file_too_large', maxBytes: MAX_IMPORT_FILE_BYTES });
}

/** Sums the sizes in the archive's directory without inflating; inflation allocates only these sizes. */
function getUnzippedByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return byteCount;
}

function getBoundingCellCount(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, columnLetters = '', rowNumber] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    let columnNumber = 0;
    for (const letter of columnLetters) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  return rowCount * columnCount;
}

/**
 * Checks the size limits of an XLSX file, and returns it with error cells such as `#N/A` retyped as text.
 * read-excel-file would report them as empty, which hides a failed formula.
 */
export function prepareWorkbookArchive(bytes: Uint8Array): Uint8Array {
  assertWithinLimit(getUnzippedByteCount(bytes), MAX_IMPORT_FILE_BYTES);
  const entries = unzipSync(bytes);
  let cellCount = 0;
  let hasErrorCells = false;
  for (const [path, content] of Object.entries(entries)) {
    // Latin-1 maps each byte to one character and back, so the UTF-8 content is preserved.
    const xml = Buffer.from(content.buffer, content.byteOffset, content.length).toString('latin1');
    if (!xml.includes('sheetData>')) continue;
    cellCount += getBoundingCellCount(xml);
    assertWithinLimit(cellCount, MAX_CELL_COUNT);
    if (!xml.includes(' t="e"')) continue;
    entries[path] = Buffer.from(xml.replace(/(<(?:\w+:)?c\b[^<>]{0,200}) t="e"/g, '$1 t="str"'), 'latin1');
    hasErrorCells = true;
  }
  return hasErrorCells ? zipSync(entries, { level: 0 }) : bytes;
}
