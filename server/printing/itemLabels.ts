import { clamp, compact } from 'es-toolkit';

import { getGtinReadings } from '@/domain/barcodes/gtin';
import type { LabelFormat } from '@/domain/printing/schemas';

import { drawLinearBarcode, drawQrCode, encodeLinearBarcode, type LinearSymbology } from './kit/barcodes';
import { type Canvas, POINTS_PER_INCH } from './kit/canvas';
import { drawFittedText, getUnbrokenFontSize, type TextStyle } from './kit/text';
import { type Label, renderLabelFile } from './labelFile';

export interface ItemLabel {
  /** A product's name or a bin's code. */
  title: string;
  /** The barcode's content: a GTIN in any length, or other text such as a SKU. */
  code: string;
  /** A line under the title, such as the SKU or the location. */
  detail?: string | null;
  copyCount?: number;
}

interface ItemLabelsInput {
  labels: ItemLabel[];
  /** Defaults to `product`. */
  kind?: keyof typeof LAYOUTS;
  format?: LabelFormat;
}

/** A bin's title is read from across an aisle, and already says what its barcode holds. */
const LAYOUTS = {
  product: { fileTitle: 'Barcode labels', titleSize: 10, titleHeight: 18.5, hasCodeText: true },
  bin: { fileTitle: 'Bin labels', titleSize: 28, titleHeight: 34, hasCodeText: false },
};
type Layout = (typeof LAYOUTS)[keyof typeof LAYOUTS];

const PAGE_SIZE = { width: 2.25 * POINTS_PER_INCH, height: 1.25 * POINTS_PER_INCH };
const TEXT_COLUMN = { x: 6, width: PAGE_SIZE.width - 12 };
const CONTENT_TOP = 5;
const CONTENT_BOTTOM = 81;
const CODE_TEXT_HEIGHT = 9.5;
const QR_AREA = { x: 82, y: CONTENT_TOP, width: 78, height: CONTENT_BOTTOM - CONTENT_TOP };
const DETAIL_STYLE: TextStyle = { size: 7, align: 'center' };
const CODE_STYLE: TextStyle = { size: 7.5, align: 'center' };

function getTitleStyle({ titleSize }: Layout): TextStyle {
  return { size: titleSize, isBold: true, align: 'center' };
}

function drawLinearLabel(canvas: Canvas, label: ItemLabel, layout: Layout, modules: string): void {
  const titleArea = { ...TEXT_COLUMN, y: CONTENT_TOP, height: layout.titleHeight };
  let y = CONTENT_TOP + drawFittedText(canvas, label.title, titleArea, getTitleStyle(layout));
  y += drawFittedText(canvas, label.detail ?? '', { ...TEXT_COLUMN, y, height: 8.5 }, DETAIL_STYLE) + 1;
  const barsBottom = CONTENT_BOTTOM - (layout.hasCodeText ? CODE_TEXT_HEIGHT : 0);
  drawLinearBarcode(canvas, modules, { x: 0, y, width: PAGE_SIZE.width, height: barsBottom - y });
  if (!layout.hasCodeText) return;
  drawFittedText(
    canvas,
    label.code,
    { ...TEXT_COLUMN, y: barsBottom + 0.5, height: CODE_TEXT_HEIGHT },
    CODE_STYLE,
  );
}

function drawQrLabel(canvas: Canvas, label: ItemLabel, layout: Layout): void {
  const column = { x: TEXT_COLUMN.x, width: QR_AREA.x - TEXT_COLUMN.x };
  const titleArea = { ...column, y: CONTENT_TOP + 4, height: layout.titleHeight + 18 };
  const style = getTitleStyle(layout);
  const size = clamp(
    getUnbrokenFontSize(canvas, label.title, column.width, style),
    DETAIL_STYLE.size,
    style.size,
  );
  const y = titleArea.y + drawFittedText(canvas, label.title, titleArea, { ...style, size }) + 2;
  const details = compact([label.detail, layout.hasCodeText && label.code]).join('\n');
  drawFittedText(canvas, details, { ...column, y, height: CONTENT_BOTTOM - y }, DETAIL_STYLE);
  drawQrCode(canvas, label.code, QR_AREA);
}

/** A retail GTIN is printed as EAN, which every till reads; a UPC-A has the same bars as its EAN-13. */
function selectSymbol(code: string): { code: string; symbology: LinearSymbology } {
  const [gtin] = getGtinReadings(code);
  if (gtin?.startsWith('000000')) return { code: gtin.slice(-8), symbology: 'ean8' };
  if (gtin?.startsWith('0')) return { code: gtin.slice(-13), symbology: 'ean13' };
  return { code, symbology: 'code128' };
}

function createLabel(item: ItemLabel, layout: Layout): Label {
  const { code, symbology } = selectSymbol(item.code);
  const label = { ...item, code, detail: item.detail === code ? null : item.detail };
  const modules = encodeLinearBarcode(code, PAGE_SIZE.width, symbology);
  return {
    copyCount: item.copyCount,
    drawOn: (canvas) =>
      modules ? drawLinearLabel(canvas, label, layout, modules) : drawQrLabel(canvas, label, layout),
  };
}

/** Renders 2.25 × 1.25 in labels. */
export function renderItemLabels({
  labels,
  kind = 'product',
  format,
}: ItemLabelsInput): Promise<Uint8Array<ArrayBuffer>> {
  const layout = LAYOUTS[kind];
  return renderLabelFile({
    title: layout.fileTitle,
    pageSize: PAGE_SIZE,
    labels: labels.map((item) => createLabel(item, layout)),
    format,
  });
}
