import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { fontFiles } from './fonts';

export type PdfDocument = PDFKit.PDFDocument;

/** A rectangle in points, measured from the page's top left corner. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const POINTS_PER_INCH = 72;

/** Pages have no margin, so that pdfkit never starts a page by itself. */
export function addPage(document: PdfDocument, size: { width: number; height: number }): void {
  document.addPage({ size: [size.width, size.height], margin: 0 });
}

export async function renderPdf(
  title: string,
  drawPages: (document: PdfDocument) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const document = new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    info: { Title: title, Creator: 'Loadbay' },
  });
  document.registerFont('regular', fontFiles.regular).registerFont('bold', fontFiles.bold);
  drawPages(document);
  if (document.bufferedPageRange().count === 0) throw new Error(`PDF with title "${title}" has no pages`);
  document.end();
  return new Uint8Array(await buffer(document));
}
