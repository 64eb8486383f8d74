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
    // PDFium reports a hyphen at the end of a line as U+FFFE.
    [...document.pages()].map((page) => page.getText().replaceAll('\ufffe', '-').replace(/\s+/g, ' ')),
  );
}

/** Returns the page as `{ width, height, data }`, with four bytes per pixel. */
export function rasterizePdfPage(pdfBytes, pageIndex, dpi = THERMAL_PRINTER_DPI) {
  return readPdf(pdfBytes, (document) =>
    document.getPage(pageIndex).render({ scale: dpi / POINTS_PER_INCH, render: 'bitmap' }),
  );
}

/** Returns the barcodes in pixel data or an image file as `{ format, text }`. */
export async function decodeBarcodes(image) {
  await loadDecoder();
  const barcodes = await readBarcodes(image, { tryInvert: false, tryRotate: false, tryDownscale: false });
  return barcodes.map(({ format, text }) => ({ format, text }));
}

/** Decodes the page's barcodes from 1-bit pixels, as a thermal printer has. */
export async function decodePdfPageBarcodes(pdfBytes, pageIndex, dpi = THERMAL_PRINTER_DPI) {
  const { width, height, data } = await rasterizePdfPage(pdfBytes, pageIndex, dpi);
  const monochromeData = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index += 1) monochromeData[index] = data[index] < 128 ? 0 : 255;
  return decodeBarcodes({ width, height, data: monochromeData, colorSpace: 'srgb' });
}
