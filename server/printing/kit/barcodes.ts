import bwipjs from 'bwip-js/node';
import { range } from 'es-toolkit';
import { correction, generate as generateQrCode, mode } from 'lean-qr';

import { BASE_DOT_SIZE, type Canvas, type Rectangle } from './canvas';

export type LinearSymbology = 'code128' | 'ean13' | 'ean8';

const MIN_LINEAR_MODULE_SIZE = 2 * BASE_DOT_SIZE;
const MAX_LINEAR_MODULE_SIZE = 5.5 * BASE_DOT_SIZE;
const LINEAR_QUIET_ZONE_MODULES = 11;
const QR_QUIET_ZONE_MODULES = 4;
const QR_OPTIONS = {
  minCorrectionLevel: correction.M,
  modes: [mode.numeric, mode.alphaNumeric, mode.ascii, mode.utf8],
};

function floorToDot({ dotSize }: Canvas, length: number): number {
  return Math.floor(length / dotSize) * dotSize;
}

/** Draws `rows` of 1s and 0s centred in `area`, with every module edge on a dot. */
function drawSymbol(
  canvas: Canvas,
  rows: readonly string[],
  area: Rectangle,
  moduleWidth: number,
  moduleHeight: number,
): void {
  const bars = rows.flatMap((row, y) =>
    Array.from(row.matchAll(/1+/g), (run) => ({ x: run.index, y, width: run[0].length, height: 1 })),
  );
  canvas.fillModules(bars, {
    x: floorToDot(canvas, area.x + (area.width - (rows[0]?.length ?? 0) * moduleWidth) / 2),
    y: floorToDot(canvas, area.y + (area.height - rows.length * moduleHeight) / 2),
    width: moduleWidth,
    height: moduleHeight,
  });
}

/** Draws a centred QR code, as large as fits `area` together with its quiet zone. */
export function drawQrCode(canvas: Canvas, text: string, area: Rectangle): void {
  const symbol = generateQrCode(text, QR_OPTIONS);
  const sideLength = Math.min(area.width, area.height);
  const moduleSize = floorToDot(canvas, sideLength / (symbol.size + 2 * QR_QUIET_ZONE_MODULES));
  const indexes = range(symbol.size);
  const rows = indexes.map((y) => indexes.map((x) => (symbol.get(x, y) ? '1' : '0')).join(''));
  drawSymbol(canvas, rows, area, moduleSize, moduleSize);
}

function getMaxModuleSize(moduleCount: number, width: number): number {
  return width / (moduleCount + 2 * LINEAR_QUIET_ZONE_MODULES);
}

/** Returns the modules as 1s and 0s, or null if `text` is not ASCII or too long for readable bars in `width`. */
export function encodeLinearBarcode(
  text: string,
  width: number,
  symbology: LinearSymbology = 'code128',
): string | null {
  if (!/^[ -~]+$/.test(text)) return null;
  const [symbol] = bwipjs.raw(symbology, text);
  if (!symbol || !('sbs' in symbol))
    throw new Error(`${symbology} encoder returned no bars for text "${text}"`);
  // `sbs` alternates the widths of bars and spaces.
  const modules = symbol.sbs.map((length, index) => (index % 2 === 0 ? '1' : '0').repeat(length)).join('');
  return getMaxModuleSize(modules.length, width) < MIN_LINEAR_MODULE_SIZE ? null : modules;
}

/** Draws the result of `encodeLinearBarcode` centred, with its quiet zones inside `area`. */
export function drawLinearBarcode(canvas: Canvas, modules: string, area: Rectangle): void {
  const moduleSize = Math.min(getMaxModuleSize(modules.length, area.width), MAX_LINEAR_MODULE_SIZE);
  drawSymbol(canvas, [modules], area, floorToDot(canvas, moduleSize), area.height);
}

/** Draws `text` as Code 128 or, where that is not possible, as a QR code. */
export function drawBarcode(canvas: Canvas, text: string, area: Rectangle): void {
  const modules = encodeLinearBarcode(text, area.width);
  if (modules) drawLinearBarcode(canvas, modules, area);
  else drawQrCode(canvas, text, area);
}
