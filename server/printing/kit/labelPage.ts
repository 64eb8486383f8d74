import { drawBarcode } from './barcodes';
import { addPage, type PdfDocument, POINTS_PER_INCH, type Rectangle } from './pdfDocument';
import { drawFittedText } from './text';

const PAGE_SIZE = { width: 4 * POINTS_PER_INCH, height: 6 * POINTS_PER_INCH };
const CELL_PADDING = 6;
const CAPTION_HEIGHT = 10;

/** The printable area of a 4 × 6 in label. */
export const LABEL_FRAME: Rectangle = { x: 9, y: 9, width: 270, height: 408 };

/** The cells of a label end at this y; `addLabelPage` draws the barcode below it. */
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
  document: PdfDocument,
  cell: Rectangle,
  caption: string,
  isInverted = false,
): Rectangle {
  document.lineWidth(1.4).rect(cell.x, cell.y, cell.width, cell.height);
  if (isInverted) document.fillAndStroke('black', 'black');
  else document.stroke('black');

  const captionArea = {
    x: cell.x + CELL_PADDING,
    y: cell.y + 4,
    width: cell.width - 2 * CELL_PADDING,
    height: CAPTION_HEIGHT,
  };
  drawFittedText(document, caption.toUpperCase(), captionArea, {
    size: 6.5,
    isBold: true,
    color: isInverted ? 'white' : 'black',
  });
  return { ...captionArea, y: captionArea.y + CAPTION_HEIGHT, height: cell.height - CAPTION_HEIGHT - 6 };
}

export function drawLabelField(
  document: PdfDocument,
  cell: Rectangle,
  { caption, value, size, isInverted }: LabelField,
): void {
  const contentArea = drawLabelCell(document, cell, caption, isInverted);
  drawFittedText(document, value, contentArea, { size, isBold: true, color: isInverted ? 'white' : 'black' });
}

/** Starts a 4 × 6 in page whose bottom cell shows `code` as Code 128 and as text. */
export function addLabelPage(
  document: PdfDocument,
  { caption, code }: { caption: string; code: string },
): void {
  addPage(document, PAGE_SIZE);
  const cell = {
    ...LABEL_FRAME,
    y: LABEL_BARCODE_TOP,
    height: LABEL_FRAME.y + LABEL_FRAME.height - LABEL_BARCODE_TOP,
  };
  const contentArea = drawLabelCell(document, cell, caption);
  drawBarcode(document, code, { ...contentArea, y: contentArea.y + 2, height: 70 });
  drawFittedText(
    document,
    code,
    { ...contentArea, y: contentArea.y + 75, height: 19 },
    { size: 15, isBold: true, align: 'center' },
  );
}
