import Papa from 'papaparse';

import type { TestCompany } from './company';
import { createUploadForm } from './httpClient';

/** `content` is the file, or its lines. */
export function importFile(
  { manager }: TestCompany,
  kind: string,
  content: string[] | Uint8Array,
  fields?: object,
) {
  const file = Array.isArray(content) ? content.join('\n') : content;
  return manager.post(`/imports/${kind}`, createUploadForm(`${kind}.csv`, file, fields));
}

/** Returns each error of an import's result as `[row, column, code]`. */
export function listErrors({ errors }) {
  return errors.map(({ row, column, code }) => [row, column, code]);
}

export function parseCsv(bytes: Buffer) {
  return Papa.parse<Record<string, string>>(bytes.toString(), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}
