import { sumBy } from 'es-toolkit';

import { drawBarcode } from '../kit/barcodes';
import type { Canvas } from '../kit/canvas';
import {
  BODY_STYLE,
  CAPTION_STYLE,
  CONTENT_COLUMN,
  drawRule,
  ensureSpace,
  MUTED_COLOR,
  type PageFlow,
  startBlock,
} from './pageFlow';
import { createTextFragments, drawRow, type Fragment, getUnbrokenHeight, type Row } from './rows';
import type { TableBlock, TableCell, TableColumn } from './types';

type PositionedColumn = TableColumn & { x: number; width: number };

const CELL_PADDING = 5;
const BARCODE_HEIGHT = 30;
const LARGE_STYLE = { size: 13, isBold: true };
const STRONG_RULE = { lineWidth: 1, color: 'black' };

function positionColumns(columns: readonly TableColumn[]): PositionedColumn[] {
  const widthPerWeight =
    (CONTENT_COLUMN.width + 2 * CELL_PADDING) / sumBy(columns, (column) => column.weight);
  return columns.map((column, columnIndex) => ({
    ...column,
    x: CONTENT_COLUMN.x + sumBy(columns.slice(0, columnIndex), ({ weight }) => weight) * widthPerWeight,
    width: column.weight * widthPerWeight - 2 * CELL_PADDING,
  }));
}

function createCellFragments(canvas: Canvas, cell: TableCell, column: PositionedColumn): Fragment[] {
  const { align } = column;
  if (typeof cell === 'string') return createTextFragments(canvas, cell, column, { ...BODY_STYLE, align });
  if (Array.isArray(cell)) return cell.flatMap((part) => createCellFragments(canvas, part, column));
  if ('isChecked' in cell)
    return createTextFragments(canvas, cell.isChecked ? '☑' : '☐', column, { size: 14, align });
  if ('barcode' in cell) {
    return [
      {
        height: BARCODE_HEIGHT + 2,
        drawAt: (y) => drawBarcode(canvas, cell.barcode, { ...column, y, height: BARCODE_HEIGHT }),
      },
      ...createTextFragments(canvas, cell.barcode, column, { size: 8, align: 'center' }),
    ];
  }
  const style = cell.isLarge ? LARGE_STYLE : { ...BODY_STYLE, isBold: cell.isBold };
  return [
    ...createTextFragments(canvas, cell.text, column, { ...style, align }),
    ...createTextFragments(canvas, cell.detail ?? '', column, { size: 8, color: MUTED_COLOR, align }),
  ];
}

/** Draws a table whose header row repeats on every page. */
export function drawTable(flow: PageFlow, table: TableBlock): void {
  const { canvas } = flow;
  const columns = positionColumns(table.columns);
  const headerRow = columns.map((column) =>
    createTextFragments(canvas, column.header.toUpperCase(), column, {
      ...CAPTION_STYLE,
      align: column.align,
    }),
  );
  const totalRows = table.totalRow ? [table.totalRow.map((text) => ({ text, isBold: true }))] : [];
  const bodyRows: Row[] = [...table.rows, ...totalRows].map((cells) =>
    columns.map((column, columnIndex) => createCellFragments(canvas, cells[columnIndex] ?? '', column)),
  );

  function drawHeaderRow(): void {
    drawRow(flow, headerRow);
    drawRule(canvas, flow.y + CELL_PADDING / 2, STRONG_RULE);
    flow.y += 1.5 * CELL_PADDING;
  }

  function continueTable(): void {
    startBlock(flow, table.heading && `${table.heading} (continued)`, 0);
    drawHeaderRow();
  }

  startBlock(
    flow,
    table.heading,
    getUnbrokenHeight(headerRow) + getUnbrokenHeight(bodyRows[0] ?? []) + 2 * CELL_PADDING,
  );
  drawHeaderRow();
  bodyRows.forEach((row, rowIndex) => {
    if (ensureSpace(flow, getUnbrokenHeight(row))) continueTable();
    drawRow(flow, row, continueTable);
    const isAboveTotal = table.totalRow !== undefined && rowIndex === table.rows.length - 1;
    if (rowIndex < table.rows.length)
      drawRule(canvas, flow.y + CELL_PADDING - 1, isAboveTotal ? STRONG_RULE : {});
    flow.y += 2 * CELL_PADDING;
  });
}
