import chardet from 'chardet';
import iconv from 'iconv-lite';

import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';

import { createTextGrids } from './delimitedText';
import { FileError } from './errors';
import type { Grid } from './grid';
import { createWorkbookGrids } from './workbook';

/** The leading bytes, in hexadecimal, of a ZIP archive (XLSX) and of a compound file (XLS, encrypted XLSX). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export interface TableFile {
  /** Null for a workbook. */
  text: string | null;
  grids: Grid[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return iconv.decode(bytes, chardet.detect(bytes) as string);
  } catch (error) {
    throw new FileError({ code: 'unreadable_file' }, { cause: error });
  }
}

/** Opens a CSV, TSV or XLSX file by its content, whatever its name. Throws `FileError`. */
export async function openTableFile(bytes: Uint8Array): Promise<TableFile> {
  if (bytes.length > MAX_IMPORT_FILE_BYTES) {
    throw new FileError({ code: 'file_too_large', maxBytes: MAX_IMPORT_FILE_BYTES });
  }
  if (WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'))) {
    return { text: null, grids: await createWorkbookGrids(bytes) };
  }
  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new FileError({ code: 'empty_file' });
  return { text, grids: createTextGrids(text) };
}
