import { drawBarcode } from './barcodes';
import { type Canvas, POINTS_PER_INCH, type Rectangle } from './canvas';
import { drawFittedText } from './text';

const CELL_PADDING = 6;
const CAPTION_HEIGHT = 10;

export const LABEL_PAGE_SIZE = { width: 4 * POINTS_PER_INCH, height: 6 * POINTS_PER_INCH };

/** The printable area of a 4 × 6 in label. */
export const LABEL_FRAME: Rectangle = { x: 9, y: 9, width: 270, height: 408 };

/** The cells of a label end at this y; `drawBarcodeCell` draws the barcode below it. */
export const LABEL_BARCODE_TOP = 307;

interface LabelField {
  caption: string;
  value: string;
  size: number;
  /** White on black. */
  isInverted?: boolean;
}

/** Draws a bordered cell with a caption, and returns the area that is left for its content. */
export function drawLabelCell(
  canvas: Canvas,
  cell: Rectangle,
  caption: string,
  isInverted = false,
): Rectangle {
  canvas.drawBox(cell, { lineWidth: 1.4, isFilled: isInverted });
  const captionArea = {
    x: cell.x + CELL_PADDING,
    y: cell.y + 4,
    width: cell.width - 2 * CELL_PADDING,
    height: CAPTION_HEIGHT,
  };
  drawFittedText(canvas, caption.toUpperCase(), captionArea, {
    size: 6.5,
    isBold: true,
    color: isInverted ? 'white' : 'black',
  });
  return { ...captionArea, y: captionArea.y + CAPTION_HEIGHT, height: cell.height - CAPTION_HEIGHT - 6 };
}

export function drawLabelField(
  canvas: Canvas,
  cell: Rectangle,
  { caption, value, size, isInverted }: LabelField,
): void {
  const contentArea = drawLabelCell(canvas, cell, caption, isInverted);
  drawFittedText(canvas, value, contentArea, { size, isBold: true, color: isInverted ? 'white' : 'black' });
}

/** Draws the label's bottom cell, which shows `code` as Code 128 and as text. */
export function drawBarcodeCell(canvas: Canvas, { caption, code }: { caption: string; code: string }): void {
  const cell = {
    ...LABEL_FRAME,
    y: LABEL_BARCODE_TOP,
    height: LABEL_FRAME.y + LABEL_FRAME.height - LABEL_BARCODE_TOP,
  };
  const contentArea = drawLabelCell(canvas, cell, caption);
  drawBarcode(canvas, code, { ...contentArea, y: contentArea.y + 2, height: 70 });
  drawFittedText(
    canvas,
    code,
    { ...contentArea, y: contentArea.y + 75, height: 19 },
    { size: 15, isBold: true, align: 'center' },
  );
}
