export { createDateParser, createInstantConverter } from './dates';
export { CellError, FileError } from './errors';
export { cleanCell } from './grid';
export { addDeliveryPrefixes, hasHeaderNames } from './header';
export { readTable, type TableLayout, type TableOptions } from './readTable';
export { openTableFile, type TableFile } from './tableFile';
export type { TableRow } from './tableRow';
