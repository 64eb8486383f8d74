import Papa from 'papaparse';

import { FileError } from './errors';
import { HEADER_SEARCH_ROW_COUNT, type Grid } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTER_COUNT = 100_000;

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) ?("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** Removes the quoting that a spreadsheet adds when it saves an unquoted file again. */
function unquoteField(field: string): string {
  if (field.length < 2 || !field.startsWith('"') || !field.endsWith('"')) return field;
  const content = field.slice(1, -1);
  return content.replaceAll('""', '').includes('"') ? field : content.replaceAll('""', '"');
}

function createGrid(text: string, delimiter: string): Grid {
  const config = { delimiter, newline: '\n' } as const;
  const leadingText = removeSpacesBeforeQuotes(text.slice(0, HEADER_SEARCH_CHARACTER_COUNT), delimiter);
  return {
    delimiter,
    leadingRows: Papa.parse<string[]>(leadingText, { ...config, preview: HEADER_SEARCH_ROW_COUNT }).data,
    visitRows(visitRow, hasLiteralQuotes) {
      const isUnquoted = hasLiteralQuotes && delimiter === '\t';
      let rowNumber = 0;
      Papa.parse<string[]>(isUnquoted ? text : removeSpacesBeforeQuotes(text, delimiter), {
        ...config,
        fastMode: isUnquoted,
        step({ data, errors }) {
          rowNumber += 1;
          // An unbalanced quote absorbs the rows after it, so no later row can be trusted.
          if (errors.length > 0) throw new FileError({ code: 'malformed_quotes', row: rowNumber });
          visitRow(isUnquoted ? data.map(unquoteField) : data, rowNumber);
        },
      });
    },
  };
}

/** Returns one grid per supported delimiter. The header decides between them, so title rows cannot mislead. */
export function createTextGrids(text: string): Grid[] {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  return DELIMITERS.map((delimiter) => createGrid(normalizedText, delimiter));
}
