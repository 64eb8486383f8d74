import readExcelFile from 'read-excel-file/universal';

import { FileError } from './errors';
import { HEADER_SEARCH_ROW_COUNT, type Cell, type Grid } from './grid';
import { prepareWorkbookArchive } from './workbookArchive';

const SPREADSHEET_PRECISION = 15;

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(SPREADSHEET_PRECISION));
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  // A date cell is a fraction of days without a time zone: round it to seconds and omit the `Z`.
  return new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().slice(0, 19);
}

/** Returns one grid per sheet of an XLSX file. */
export async function createWorkbookGrids(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const sheets = await readExcelFile(prepareWorkbookArchive(bytes));
    return sheets.map(({ sheet, data }) => {
      const rows = data.map((values) => values.map(convertCell));
      return {
        sheetName: sheet,
        leadingRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT),
        visitRows: (visitRow) => rows.forEach((cells, index) => visitRow(cells, index + 1)),
      };
    });
  } catch (error) {
    throw error instanceof FileError ? error : new FileError({ code: 'unreadable_file' }, { cause: error });
  }
}
