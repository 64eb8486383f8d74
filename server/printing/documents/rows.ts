import { sumBy } from 'es-toolkit';

import type { Canvas } from '../kit/canvas';
import { drawTextLine, getLineHeight, type TextStyle, wrapText } from '../kit/text';
import { CONTENT_BOTTOM, ensureSpace, type PageFlow } from './pageFlow';

/** A part of a cell that never breaks across pages: one line of text, or a graphic. */
export interface Fragment {
  height: number;
  drawAt: (y: number) => void;
}

/** The fragments of each cell, from top to bottom. */
export type Row = Fragment[][];

const LINE_GAP = 1;
const MAX_UNBROKEN_ROW_HEIGHT = 200;

export function createTextFragments(
  canvas: Canvas,
  text: string,
  column: { x: number; width: number },
  style: TextStyle,
): Fragment[] {
  return wrapText(canvas, text, column.width, style).map((line) => ({
    height: getLineHeight(style) + LINE_GAP,
    drawAt: (y) => drawTextLine(canvas, line, { ...column, y }, style),
  }));
}

/** Returns the height that `row` needs on the page where it starts. */
export function getUnbrokenHeight(row: Row): number {
  const cellHeights = row.map((fragments) => sumBy(fragments, (fragment) => fragment.height));
  return Math.min(Math.max(0, ...cellHeights), MAX_UNBROKEN_ROW_HEIGHT);
}

/** Draws the cells side by side. Fragments that do not fit continue on a new page, after `onPageBreak`. */
export function drawRow(flow: PageFlow, row: Row, onPageBreak?: () => void): void {
  const rowTop = flow.y;
  const remainingRow = row.map((fragments) => {
    let y = rowTop;
    for (const [fragmentIndex, fragment] of fragments.entries()) {
      if (y + fragment.height > CONTENT_BOTTOM) return fragments.slice(fragmentIndex);
      fragment.drawAt(y);
      y += fragment.height;
      flow.y = Math.max(flow.y, y);
    }
    return [];
  });
  if (remainingRow.every((fragments) => fragments.length === 0)) return;
  ensureSpace(flow, Infinity);
  onPageBreak?.();
  drawRow(flow, remainingRow, onPageBreak);
}
