import type { PdfCanvas } from '../kit/pdfCanvas';
import { drawFittedText, type TextStyle } from '../kit/text';

const A4_SIZE = { width: 595.28, height: 841.89 };
const MARGIN = 42;

export const HEADING_HEIGHT = 20;
export const CONTENT_COLUMN = { x: MARGIN, width: A4_SIZE.width - 2 * MARGIN };
export const CONTENT_BOTTOM = A4_SIZE.height - 58;
export const MUTED_COLOR = '#4A4F5C';
export const RULE_COLOR = '#B8BCC8';
export const HEADING_STYLE: TextStyle = { size: 11.5, isBold: true };
export const BODY_STYLE: TextStyle = { size: 9.5 };
export const CAPTION_STYLE: TextStyle = { size: 7, isBold: true, color: MUTED_COLOR };

/** The position at which the next block of an A4 document is drawn. */
export interface PageFlow {
  canvas: PdfCanvas;
  y: number;
}

export function createPageFlow(canvas: PdfCanvas): PageFlow {
  canvas.addPage(A4_SIZE);
  return { canvas, y: MARGIN };
}

/** Starts a new page unless `height` fits the current one. Returns whether it started one. */
export function ensureSpace(flow: PageFlow, height: number): boolean {
  if (flow.y + height <= CONTENT_BOTTOM) return false;
  flow.y = createPageFlow(flow.canvas).y;
  return true;
}

/** Draws `heading`, on a page that also has space for the first `contentHeight` of its block. */
export function startBlock(flow: PageFlow, heading: string | undefined, contentHeight: number): void {
  ensureSpace(flow, contentHeight + (heading ? HEADING_HEIGHT : 0));
  if (!heading) return;
  drawFittedText(
    flow.canvas,
    heading,
    { ...CONTENT_COLUMN, y: flow.y, height: HEADING_HEIGHT - 2 },
    HEADING_STYLE,
  );
  flow.y += HEADING_HEIGHT;
}

export function drawRule(
  { document }: PdfCanvas,
  y: number,
  { lineWidth = 0.5, color = RULE_COLOR, column = CONTENT_COLUMN } = {},
): void {
  document
    .lineWidth(lineWidth)
    .moveTo(column.x, y)
    .lineTo(column.x + column.width, y)
    .stroke(color);
}
