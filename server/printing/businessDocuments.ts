import { compact } from 'es-toolkit';

import { drawBlock } from './documents/blocks';
import {
  CONTENT_BOTTOM,
  CONTENT_COLUMN,
  createPageFlow,
  drawRule,
  MUTED_COLOR,
  type PageFlow,
} from './documents/pageFlow';
import type { BusinessDocument } from './documents/types';
import { drawBarcode } from './kit/barcodes';
import { type PdfCanvas, renderPdf } from './kit/pdfCanvas';
import { drawFittedText } from './kit/text';

const BLOCK_GAP = 18;
const BARCODE_WIDTH = 170;
const PAGE_NUMBER_WIDTH = 90;

function drawHeader(flow: PageFlow, { companyName, title, reference, barcode }: BusinessDocument): void {
  const { canvas, y } = flow;
  const textColumn = { x: CONTENT_COLUMN.x, width: CONTENT_COLUMN.width - (barcode ? BARCODE_WIDTH : 0) };
  drawFittedText(
    canvas,
    companyName,
    { ...textColumn, y, height: 16 },
    { size: 10.5, isBold: true, color: MUTED_COLOR },
  );
  drawFittedText(canvas, title, { ...textColumn, y: y + 17, height: 28 }, { size: 22, isBold: true });
  drawFittedText(canvas, reference, { ...textColumn, y: y + 46, height: 18 }, { size: 13 });
  if (barcode) {
    const barcodeColumn = { x: textColumn.x + textColumn.width, width: BARCODE_WIDTH };
    drawBarcode(canvas, barcode, { ...barcodeColumn, y: y + 2, height: 44 });
    drawFittedText(
      canvas,
      barcode,
      { ...barcodeColumn, y: y + 50, height: 14 },
      { size: 9, align: 'center' },
    );
  }
  flow.y += 72;
  drawRule(canvas, flow.y, { lineWidth: 1.5, color: 'black' });
}

function drawFooters(
  canvas: PdfCanvas,
  { title, reference, footerNote }: BusinessDocument,
  firstPageIndex: number,
): void {
  const pageCount = canvas.document.bufferedPageRange().count - firstPageIndex;
  const area = { ...CONTENT_COLUMN, y: CONTENT_BOTTOM + 18, height: 14 };
  const style = { size: 7.5, color: MUTED_COLOR };
  const footerText = compact([`${title} ${reference}`, footerNote]).join(' · ');
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    canvas.document.switchToPage(firstPageIndex + pageIndex);
    drawFittedText(canvas, footerText, { ...area, width: area.width - PAGE_NUMBER_WIDTH }, style);
    drawFittedText(canvas, `Page ${pageIndex + 1} of ${pageCount}`, area, { ...style, align: 'right' });
  }
}

/** Renders A4 documents into one PDF. Each starts on a new page and has its own page numbers. */
export function renderBusinessDocuments({
  documents,
}: {
  documents: BusinessDocument[];
}): Promise<Uint8Array<ArrayBuffer>> {
  const [firstDocument] = documents;
  const pdfTitle = compact([firstDocument?.title, documents.length === 1 && firstDocument?.reference]).join(
    ' ',
  );
  return renderPdf(pdfTitle, (canvas) => {
    for (const businessDocument of documents) {
      const firstPageIndex = canvas.document.bufferedPageRange().count;
      const flow = createPageFlow(canvas);
      drawHeader(flow, businessDocument);
      for (const block of businessDocument.blocks) {
        flow.y += BLOCK_GAP;
        drawBlock(flow, block);
      }
      drawFooters(canvas, businessDocument, firstPageIndex);
    }
  });
}
