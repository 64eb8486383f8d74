import bwipjs from 'bwip-js/node';
import { range, sum } from 'es-toolkit';
import { correction, generate as generateQrCode, mode } from 'lean-qr';

import { type PdfDocument, POINTS_PER_INCH, type Rectangle } from './pdfDocument';

export type LinearSymbology = 'code128' | 'ean13' | 'ean8';

/** Modules are whole dots of a 203 dpi thermal printer, so that equal bars print equally wide. */
const DOT_SIZE = POINTS_PER_INCH / 203;
const MIN_MODULE_DOTS = 2;
const MAX_LINEAR_MODULE_DOTS = 5;
const LINEAR_QUIET_ZONE_MODULES = 11;
const QR_QUIET_ZONE_MODULES = 4;
const QR_OPTIONS = {
  minCorrectionLevel: correction.M,
  modes: [mode.numeric, mode.alphaNumeric, mode.ascii, mode.utf8],
};

function snapToDot(position: number): number {
  return Math.round(position / DOT_SIZE) * DOT_SIZE;
}

/** Fills each run of 1s in `rows` in one write to the page, instead of one per run. */
function fillModules(document: PdfDocument, rows: readonly string[]): void {
  const operators = rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/1+/g), (darkRun) => `${darkRun.index} ${rowIndex} ${darkRun[0].length} 1 re`),
  );
  document.addContent(operators.join('\n')).fill('black');
}

/** Draws a centred QR code, as large as fits `area` together with its quiet zone. */
export function drawQrCode(document: PdfDocument, text: string, area: Rectangle): void {
  const symbol = generateQrCode(text, QR_OPTIONS);
  const availableDots = Math.min(area.width, area.height) / DOT_SIZE;
  const moduleSize = Math.floor(availableDots / (symbol.size + 2 * QR_QUIET_ZONE_MODULES)) * DOT_SIZE;
  const sideLength = symbol.size * moduleSize;

  document
    .save()
    .translate(
      snapToDot(area.x + (area.width - sideLength) / 2),
      snapToDot(area.y + (area.height - sideLength) / 2),
    )
    .scale(moduleSize);
  const indexes = range(symbol.size);
  fillModules(
    document,
    indexes.map((y) => indexes.map((x) => (symbol.get(x, y) ? '1' : '0')).join('')),
  );
  document.restore();
}

function encodeLinearBarcode(text: string, symbology: LinearSymbology): number[] {
  const [symbol] = bwipjs.raw(symbology, text);
  if (!symbol || !('sbs' in symbol))
    throw new Error(`${symbology} encoder returned no bars for text "${text}"`);
  return symbol.sbs;
}

/**
 * Draws a centred linear barcode with its quiet zones inside `area`. Text that is not ASCII,
 * or too long for readable bars, is drawn as a QR code.
 */
export function drawBarcode(
  document: PdfDocument,
  text: string,
  area: Rectangle,
  symbology: LinearSymbology = 'code128',
): void {
  if (!/^[ -~]+$/.test(text)) return drawQrCode(document, text, area);
  // Alternating bar and space widths, in modules.
  const runLengths = encodeLinearBarcode(text, symbology);
  const moduleCount = sum(runLengths);
  const moduleDots = Math.floor(area.width / DOT_SIZE / (moduleCount + 2 * LINEAR_QUIET_ZONE_MODULES));
  if (moduleDots < MIN_MODULE_DOTS) return drawQrCode(document, text, area);

  const moduleSize = Math.min(moduleDots, MAX_LINEAR_MODULE_DOTS) * DOT_SIZE;
  document
    .save()
    .translate(snapToDot(area.x + (area.width - moduleCount * moduleSize) / 2), area.y)
    .scale(moduleSize, area.height);
  fillModules(document, [
    runLengths.map((length, runIndex) => (runIndex % 2 === 0 ? '1' : '0').repeat(length)).join(''),
  ]);
  document.restore();
}
