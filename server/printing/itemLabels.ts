import { getGtinReadings } from '@/domain/barcodes/gtin';

import { drawBarcode, type LinearSymbology } from './kit/barcodes';
import { addPage, type PdfDocument, POINTS_PER_INCH, renderPdf } from './kit/pdfDocument';
import { drawFittedText } from './kit/text';

export interface ItemLabel {
  /** A product's name or a bin's code. */
  title: string;
  /** The barcode's content: a GTIN in any length, or other text such as a SKU. */
  code: string;
  /** A line under the title, such as the SKU or the pack quantity. */
  detail?: string | null;
  copyCount?: number;
}

const PAGE_SIZE = { width: 2.25 * POINTS_PER_INCH, height: 1.25 * POINTS_PER_INCH };
const TEXT_COLUMN = { x: 6, width: PAGE_SIZE.width - 12 };

/** A retail GTIN is printed as EAN, which every till reads; a UPC-A has the same bars as its EAN-13. */
function selectSymbol(code: string): { text: string; symbology: LinearSymbology } {
  const [gtin] = getGtinReadings(code);
  if (gtin?.startsWith('000000')) return { text: gtin.slice(-8), symbology: 'ean8' };
  if (gtin?.startsWith('0')) return { text: gtin.slice(-13), symbology: 'ean13' };
  return { text: code, symbology: 'code128' };
}

function drawItemLabel(document: PdfDocument, { title, code, detail }: ItemLabel): void {
  const { text, symbology } = selectSymbol(code);
  addPage(document, PAGE_SIZE);
  let y = 5;
  y += drawFittedText(
    document,
    title,
    { ...TEXT_COLUMN, y, height: 18.5 },
    { size: 10, isBold: true, align: 'center' },
  );
  y += drawFittedText(
    document,
    detail ?? '',
    { ...TEXT_COLUMN, y, height: 8.5 },
    { size: 7, align: 'center' },
  );
  drawBarcode(document, text, { x: 0, y: y + 1, width: PAGE_SIZE.width, height: 71 - y }, symbology);
  drawFittedText(document, text, { ...TEXT_COLUMN, y: 72.5, height: 9.5 }, { size: 7.5, align: 'center' });
}

/** Renders one 2.25 × 1.25 in page per copy of each label. */
export function renderItemLabels({ labels }: { labels: ItemLabel[] }): Promise<Uint8Array<ArrayBuffer>> {
  return renderPdf('Barcode labels', (document) => {
    for (const label of labels) {
      for (let copyIndex = 0; copyIndex < (label.copyCount ?? 1); copyIndex += 1)
        drawItemLabel(document, label);
    }
  });
}
