import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import { once } from 'es-toolkit';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const THERMAL_PRINTER_DPI = 203;
const POINTS_PER_INCH = 72;

const loadPdfium = once(() => PDFiumLibrary.init());

const loadDecoder = once(() => {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  return prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) }, fireImmediately: true });
});

async function readPdf(pdfBytes, readDocument) {
  const document = await (await loadPdfium()).loadDocument(new Uint8Array(pdfBytes));
  try {
    return await readDocument(document);
  } finally {
    document.destroy();
  }
}

/** Returns the text of each page, with every run of whitespace as one space. */
export function extractPdfPageTexts(pdfBytes): Promise<string[]> {
  return readPdf(pdfBytes, (document) =>
    [...document.pages()].map((page) => page.getText().replace(/\s+/g, ' ')),
  );
}

/** Returns the page as `{ width, height, data }`, with four bytes per pixel. */
export function rasterizePdfPage(pdfBytes, pageIndex, dpi = THERMAL_PRINTER_DPI) {
  return readPdf(pdfBytes, (document) =>
    document.getPage(pageIndex).render({ scale: dpi / POINTS_PER_INCH, render: 'bitmap' }),
  );
}

/** Returns the page's barcodes as `{ format, text }`, decoded from 1-bit pixels as a thermal printer has. */
export async function decodePdfPageBarcodes(pdfBytes, pageIndex, dpi = THERMAL_PRINTER_DPI) {
  const [{ width, height, data }] = await Promise.all([
    rasterizePdfPage(pdfBytes, pageIndex, dpi),
    loadDecoder(),
  ]);
  const monochromeData = new Uint8ClampedArray(data).map((channel) => (channel < 128 ? 0 : 255));
  const barcodes = await readBarcodes({ width, height, data: monochromeData, colorSpace: 'srgb' });
  return barcodes.map(({ format, text }) => ({ format, text }));
}
