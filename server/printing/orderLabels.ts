import dayjs from 'dayjs';
import { compact } from 'es-toolkit';

import type { LabelPart } from '@/domain/dispatch/schemas';
import type { DeliveryWindow } from '@/domain/orders/schemas';
import type { LabelFormat } from '@/domain/printing/schemas';

import { formatInlineAddress, formatMoney } from './formatting';
import { drawQrCode } from './kit/barcodes';
import type { Canvas, Rectangle } from './kit/canvas';
import {
  drawBarcodeCell,
  drawLabelCell,
  drawLabelField,
  LABEL_BARCODE_TOP,
  LABEL_FRAME,
  LABEL_PAGE_SIZE,
} from './kit/labelPage';
import { drawFittedText } from './kit/text';
import { type Label, renderLabelFile } from './labelFile';

export interface PrintableOrder {
  number: string;
  /** The shop's order number, or the customer's own reference. */
  reference?: string | null;
  sender: { name: string; address: string };
  recipient: { name: string; address: string; phone?: string | null };
  /** In box order. */
  boxMarks: string[];
  /** An order without one gets no shipping label page. */
  trackingNo?: string | null;
  isPickup?: boolean;
  /** `YYYY-MM-DD`. */
  dueDate?: string | null;
  deliveryWindow?: DeliveryWindow | null;
  /** `amount` is a decimal string. */
  cashDue?: { amount: string; currency: string } | null;
}

export interface OrderLabelsInput {
  orders: PrintableOrder[];
  /** The pages of each order, in this sequence. */
  parts: LabelPart[];
  format?: LabelFormat;
}

const MAX_ADDRESS_LINE_COUNT = 6;
const QR_CELL_SIZE = 84;
const HEADER_HEIGHT = 62;
const FIELD_ROW_HEIGHT = QR_CELL_SIZE / 2;
const FIELDS_TOP = LABEL_BARCODE_TOP - QR_CELL_SIZE;
const LEFT_COLUMN = { x: LABEL_FRAME.x, width: LABEL_FRAME.width - QR_CELL_SIZE };
const RIGHT_COLUMN = { x: LEFT_COLUMN.x + LEFT_COLUMN.width, width: QR_CELL_SIZE };

/** Gives each part of a one-line address its own line, unless that makes too many lines. */
function formatMultilineAddress(address: string): string {
  const parts = compact(address.trim().split(address.trim().includes('\n') ? /\s*\n\s*/ : /,\s+/));
  return parts.join(parts.length > MAX_ADDRESS_LINE_COUNT ? ', ' : '\n');
}

function drawNameAndAddress(
  canvas: Canvas,
  party: PrintableOrder['recipient'],
  area: Rectangle,
  nameSize: number,
): void {
  const nameArea = { ...area, height: area.height * 0.36 };
  const name = party.name.replace(/\s+/g, ' ');
  const nameHeight = drawFittedText(canvas, name, nameArea, { size: nameSize, isBold: true }) + 1;
  const phoneHeight = party.phone ? 15 : 0;
  const addressArea = { ...area, y: area.y + nameHeight, height: area.height - nameHeight - phoneHeight };
  drawFittedText(canvas, party.address, addressArea, { size: nameSize * 0.82 });
  if (!party.phone) return;
  const phoneArea = { ...area, y: area.y + area.height - phoneHeight + 1, height: phoneHeight - 1 };
  drawFittedText(canvas, `Tel. ${party.phone}`, phoneArea, { size: 10, isBold: true });
}

function drawRecipient(canvas: Canvas, { recipient, isPickup }: PrintableOrder, top: number): void {
  const cell = { ...LABEL_FRAME, y: top, height: FIELDS_TOP - top };
  const contentArea = drawLabelCell(canvas, cell, isPickup ? 'For collection by' : 'Deliver to');
  drawNameAndAddress(
    canvas,
    { ...recipient, address: formatMultilineAddress(recipient.address) },
    contentArea,
    18,
  );
}

function drawQrCell(canvas: Canvas, code: string): void {
  const cell = { ...RIGHT_COLUMN, y: FIELDS_TOP, height: QR_CELL_SIZE };
  drawLabelCell(canvas, cell, '');
  drawQrCode(canvas, code, cell);
}

function drawShippingLabel(canvas: Canvas, order: PrintableOrder, trackingNo: string): void {
  const { sender, cashDue, dueDate, deliveryWindow } = order;
  drawBarcodeCell(canvas, { caption: 'Tracking number', code: trackingNo });

  const headerRow = { y: LABEL_FRAME.y, height: HEADER_HEIGHT };
  const senderArea = drawLabelCell(canvas, { ...LEFT_COLUMN, ...headerRow }, 'From');
  drawNameAndAddress(
    canvas,
    { name: sender.name, address: formatInlineAddress(sender.address) },
    senderArea,
    9.5,
  );
  const serviceLines = compact([
    order.isPickup ? 'PICKUP' : 'DELIVERY',
    dueDate && dayjs(dueDate).format('ddd D MMM'),
    deliveryWindow && `${deliveryWindow.start}–${deliveryWindow.end}`,
  ]);
  drawLabelField(
    canvas,
    { ...RIGHT_COLUMN, ...headerRow },
    {
      caption: 'Service',
      value: serviceLines.join('\n'),
      size: serviceLines.length > 1 ? 10 : 13,
      isInverted: true,
    },
  );
  drawRecipient(canvas, order, headerRow.y + headerRow.height);

  const orderCell = { x: LEFT_COLUMN.x, y: FIELDS_TOP, width: 132, height: FIELD_ROW_HEIGHT };
  const boxCountCell = {
    ...orderCell,
    x: orderCell.x + orderCell.width,
    width: LEFT_COLUMN.width - orderCell.width,
  };
  drawLabelField(canvas, orderCell, { caption: 'Order', value: order.number, size: 18 });
  drawLabelField(canvas, boxCountCell, {
    caption: 'Boxes',
    value: String(order.boxMarks.length),
    size: 18,
  });
  drawLabelField(
    canvas,
    { ...LEFT_COLUMN, y: FIELDS_TOP + FIELD_ROW_HEIGHT, height: FIELD_ROW_HEIGHT },
    cashDue && Number(cashDue.amount) > 0
      ? {
          caption: 'Cash to collect',
          value: formatMoney(cashDue.amount, cashDue.currency),
          size: 18,
          isInverted: true,
        }
      : { caption: 'Reference', value: order.reference ?? '–', size: 12 },
  );
  drawQrCell(canvas, trackingNo);
}

function drawBoxMark(canvas: Canvas, order: PrintableOrder, mark: string, boxIndex: number): void {
  drawBarcodeCell(canvas, { caption: 'Box mark', code: mark });
  const orderCell = { ...LABEL_FRAME, height: HEADER_HEIGHT };
  drawLabelField(canvas, orderCell, { caption: 'Order', value: order.number, size: 36 });

  const positionCell = { ...LABEL_FRAME, y: orderCell.y + orderCell.height, height: 48 };
  const positionArea = {
    ...drawLabelCell(canvas, positionCell, '', true),
    y: positionCell.y + 6,
    height: 38,
  };
  drawFittedText(canvas, `Box ${boxIndex + 1} of ${order.boxMarks.length}`, positionArea, {
    size: 30,
    isBold: true,
    color: 'white',
  });
  drawRecipient(
    canvas,
    { ...order, recipient: { ...order.recipient, phone: null } },
    positionCell.y + positionCell.height,
  );

  const senderCell = { ...LEFT_COLUMN, y: FIELDS_TOP, height: FIELD_ROW_HEIGHT };
  drawLabelField(canvas, senderCell, { caption: 'From', value: order.sender.name, size: 10.5 });
  drawLabelField(
    canvas,
    { ...senderCell, y: FIELDS_TOP + FIELD_ROW_HEIGHT },
    { caption: 'Reference', value: order.reference ?? '–', size: 12 },
  );
  drawQrCell(canvas, mark);
}

function createLabels(order: PrintableOrder, part: LabelPart): Label[] {
  const { boxMarks, trackingNo } = order;
  if (part === 'box_marks')
    return boxMarks.map((mark, index) => ({ drawOn: (canvas) => drawBoxMark(canvas, order, mark, index) }));
  return trackingNo ? [{ drawOn: (canvas) => drawShippingLabel(canvas, order, trackingNo) }] : [];
}

/** Renders 4 × 6 in labels. `orders` and `parts` must produce at least one. */
export function renderOrderLabels({
  orders,
  parts,
  format,
}: OrderLabelsInput): Promise<Uint8Array<ArrayBuffer>> {
  return renderLabelFile({
    title: `Labels for ${orders.length === 1 ? orders[0]?.number : `${orders.length} orders`}`,
    pageSize: LABEL_PAGE_SIZE,
    labels: orders.flatMap((order) => parts.flatMap((part) => createLabels(order, part))),
    format,
  });
}
