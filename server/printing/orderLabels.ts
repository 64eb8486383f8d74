import dayjs from 'dayjs';
import { compact, memoize } from 'es-toolkit';

import type { DeliveryWindow } from '@/domain/orders/schemas';

import { drawQrCode } from './kit/barcodes';
import { addLabelPage, drawLabelCell, drawLabelField, LABEL_BARCODE_TOP, LABEL_FRAME } from './kit/labelPage';
import { type PdfDocument, type Rectangle, renderPdf } from './kit/pdfDocument';
import { drawFittedText } from './kit/text';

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
  parts: ('shipping_label' | 'box_marks')[];
}

const MAX_ADDRESS_LINE_COUNT = 6;
const QR_CELL_SIZE = 84;
const HEADER_HEIGHT = 62;
const FIELD_ROW_HEIGHT = QR_CELL_SIZE / 2;
const FIELDS_TOP = LABEL_BARCODE_TOP - QR_CELL_SIZE;
const LEFT_COLUMN = { x: LABEL_FRAME.x, width: LABEL_FRAME.width - QR_CELL_SIZE };
const RIGHT_COLUMN = { x: LEFT_COLUMN.x + LEFT_COLUMN.width, width: QR_CELL_SIZE };

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en-GB', { style: 'currency', currency }),
);

/** Gives each part of a one-line address its own line, unless that makes too many lines. */
function formatAddress(address: string): string {
  const parts = compact(address.trim().split(address.trim().includes('\n') ? /\s*\n\s*/ : /,\s+/));
  return parts.join(parts.length > MAX_ADDRESS_LINE_COUNT ? ', ' : '\n');
}

function drawNameAndAddress(
  document: PdfDocument,
  party: PrintableOrder['recipient'],
  area: Rectangle,
  nameSize: number,
): void {
  const nameArea = { ...area, height: area.height * 0.36 };
  const nameHeight = drawFittedText(document, party.name, nameArea, { size: nameSize, isBold: true }) + 1;
  const phoneHeight = party.phone ? 15 : 0;
  const addressArea = { ...area, y: area.y + nameHeight, height: area.height - nameHeight - phoneHeight };
  drawFittedText(document, party.address, addressArea, { size: nameSize * 0.82 });
  if (!party.phone) return;
  const phoneArea = { ...area, y: area.y + area.height - phoneHeight + 1, height: phoneHeight - 1 };
  drawFittedText(document, `Tel. ${party.phone}`, phoneArea, { size: 10, isBold: true });
}

function drawRecipient(document: PdfDocument, { recipient, isPickup }: PrintableOrder, top: number): void {
  const cell = { ...LABEL_FRAME, y: top, height: FIELDS_TOP - top };
  const contentArea = drawLabelCell(document, cell, isPickup ? 'For collection by' : 'Deliver to');
  drawNameAndAddress(document, { ...recipient, address: formatAddress(recipient.address) }, contentArea, 18);
}

function drawQrCell(document: PdfDocument, code: string): void {
  const cell = { ...RIGHT_COLUMN, y: FIELDS_TOP, height: QR_CELL_SIZE };
  drawLabelCell(document, cell, '');
  drawQrCode(document, code, cell);
}

function drawShippingLabel(document: PdfDocument, order: PrintableOrder): void {
  const { trackingNo, sender, cashDue, dueDate, deliveryWindow } = order;
  if (!trackingNo) return;
  addLabelPage(document, { caption: 'Tracking number', code: trackingNo });

  const headerRow = { y: LABEL_FRAME.y, height: HEADER_HEIGHT };
  const senderArea = drawLabelCell(document, { ...LEFT_COLUMN, ...headerRow }, 'From');
  drawNameAndAddress(
    document,
    { name: sender.name, address: sender.address.replace(/\s*\n\s*/g, ', ') },
    senderArea,
    9.5,
  );
  const serviceLines = compact([
    order.isPickup ? 'PICKUP' : 'DELIVERY',
    dueDate && dayjs(dueDate).format('ddd D MMM'),
    deliveryWindow && `${deliveryWindow.start}–${deliveryWindow.end}`,
  ]);
  drawLabelField(
    document,
    { ...RIGHT_COLUMN, ...headerRow },
    {
      caption: 'Service',
      value: serviceLines.join('\n'),
      size: serviceLines.length > 1 ? 10 : 13,
      isInverted: true,
    },
  );
  drawRecipient(document, order, headerRow.y + headerRow.height);

  const orderCell = { x: LEFT_COLUMN.x, y: FIELDS_TOP, width: 132, height: FIELD_ROW_HEIGHT };
  const boxCountCell = {
    ...orderCell,
    x: orderCell.x + orderCell.width,
    width: LEFT_COLUMN.width - orderCell.width,
  };
  drawLabelField(document, orderCell, { caption: 'Order', value: order.number, size: 18 });
  drawLabelField(document, boxCountCell, {
    caption: 'Boxes',
    value: String(order.boxMarks.length),
    size: 18,
  });
  drawLabelField(
    document,
    { ...LEFT_COLUMN, y: FIELDS_TOP + FIELD_ROW_HEIGHT, height: FIELD_ROW_HEIGHT },
    cashDue && Number(cashDue.amount) > 0
      ? {
          caption: 'Cash to collect',
          value: getCurrencyFormat(cashDue.currency).format(Number(cashDue.amount)),
          size: 18,
          isInverted: true,
        }
      : { caption: 'Reference', value: order.reference ?? '–', size: 12 },
  );
  drawQrCell(document, trackingNo);
}

function drawBoxMarks(document: PdfDocument, order: PrintableOrder): void {
  order.boxMarks.forEach((mark, boxIndex) => {
    addLabelPage(document, { caption: 'Box mark', code: mark });
    const orderCell = { ...LABEL_FRAME, height: HEADER_HEIGHT };
    drawLabelField(document, orderCell, { caption: 'Order', value: order.number, size: 36 });

    const positionCell = { ...LABEL_FRAME, y: orderCell.y + orderCell.height, height: 48 };
    const positionArea = {
      ...drawLabelCell(document, positionCell, '', true),
      y: positionCell.y + 6,
      height: 38,
    };
    drawFittedText(document, `Box ${boxIndex + 1} of ${order.boxMarks.length}`, positionArea, {
      size: 30,
      isBold: true,
      color: 'white',
    });
    drawRecipient(
      document,
      { ...order, recipient: { ...order.recipient, phone: null } },
      positionCell.y + positionCell.height,
    );

    const senderCell = { ...LEFT_COLUMN, y: FIELDS_TOP, height: FIELD_ROW_HEIGHT };
    drawLabelField(document, senderCell, { caption: 'From', value: order.sender.name, size: 10.5 });
    drawLabelField(
      document,
      { ...senderCell, y: FIELDS_TOP + FIELD_ROW_HEIGHT },
      { caption: 'Reference', value: order.reference ?? '–', size: 12 },
    );
    drawQrCell(document, mark);
  });
}

/** Renders 4 × 6 in pages. Rejects when `orders` and `parts` produce no page. */
export function renderOrderLabels({ orders, parts }: OrderLabelsInput): Promise<Uint8Array<ArrayBuffer>> {
  const drawersByPart = { shipping_label: drawShippingLabel, box_marks: drawBoxMarks };
  const subject = orders.length === 1 ? orders[0]?.number : `${orders.length} orders`;
  return renderPdf(`Labels for ${subject}`, (document) => {
    for (const order of orders) {
      for (const part of parts) drawersByPart[part](document, order);
    }
  });
}
