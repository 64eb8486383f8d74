import JsBarcode from 'jsbarcode';
import { correction, generate as generateQrCode, mode } from 'lean-qr';

import { BASE_DOT_SIZE, type Canvas, type Rectangle, type Size } from './canvas';

export type LinearSymbology = 'code128' | 'ean13' | 'ean8';

/** A grid of modules. */
interface BarcodeSymbol extends Size {
  isDark: (x: number, y: number) => boolean;
}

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

/** Returns each horizontal run of dark modules. */
function listBars({ width, height, isDark }: BarcodeSymbol): Rectangle[] {
  const bars: Rectangle[] = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, startX = 0; x <= width; x += 1) {
      if (x < width && isDark(x, y)) continue;
      if (x > startX) bars.push({ x: startX, y, width: x - startX, height: 1 });
      startX = x + 1;
    }
  }
  return bars;
}

/** Draws `symbol` centred in `area`, with every module edge on a dot. */
function drawSymbol(canvas: Canvas, symbol: BarcodeSymbol, area: Rectangle, moduleSize: Size): void {
  canvas.fillModules(listBars(symbol), {
    x: floorToDot(canvas, area.x + (area.width - symbol.width * moduleSize.width) / 2),
    y: floorToDot(canvas, area.y + (area.height - symbol.height * moduleSize.height) / 2),
    ...moduleSize,
  });
}

/** Draws a centred QR code, as large as fits `area` together with its quiet zone. */
export function drawQrCode(canvas: Canvas, text: string, area: Rectangle): void {
  const qrCode = generateQrCode(text, QR_OPTIONS);
  const { size } = qrCode;
  const sideLength = floorToDot(
    canvas,
    Math.min(area.width, area.height) / (size + 2 * QR_QUIET_ZONE_MODULES),
  );
  const symbol: BarcodeSymbol = { width: size, height: size, isDark: (x, y) => qrCode.get(x, y) };
  drawSymbol(canvas, symbol, area, { width: sideLength, height: sideLength });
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
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format: symbology.toUpperCase(), flat: true });
  const modules = output.encodings.map(({ data }) => data).join('');
  return getMaxModuleSize(modules.length, width) < MIN_LINEAR_MODULE_SIZE ? null : modules;
}

/** Draws the result of `encodeLinearBarcode` centred, with its quiet zones inside `area`. */
export function drawLinearBarcode(canvas: Canvas, modules: string, area: Rectangle): void {
  const moduleSize = Math.min(getMaxModuleSize(modules.length, area.width), MAX_LINEAR_MODULE_SIZE);
  const symbol: BarcodeSymbol = { width: modules.length, height: 1, isDark: (x) => modules[x] === '1' };
  drawSymbol(canvas, symbol, area, { width: floorToDot(canvas, moduleSize), height: area.height });
}

/** Draws `text` as Code 128 or, where that is not possible, as a QR code. */
export function drawBarcode(canvas: Canvas, text: string, area: Rectangle): void {
  const modules = encodeLinearBarcode(text, area.width);
  if (modules) drawLinearBarcode(canvas, modules, area);
  else drawQrCode(canvas, text, area);
}
