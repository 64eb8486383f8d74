import { sumBy } from 'es-toolkit';

import {
  createSourceOrder,
  formatAddress,
  type SourceOrder,
  type SourceOrderLine,
} from '@/domain/imports/sourceOrder';

import type { ShopAddress, ShopOrder, ShopRefunds } from './schemas';

/** Older orders append the method's instance, as in `local_pickup:3`. */
const PICKUP_METHOD_PATTERN = /^(?:local_pickup|legacy_local_pickup|pickup_location)(?::|$)/;

function getFullName({ first_name, last_name, company }: ShopAddress): string | null {
  return [first_name, last_name].filter(Boolean).join(' ') || company;
}

function convertAddress({
  company,
  address_1,
  address_2,
  city,
  state,
  postcode,
  country,
}: ShopAddress): string {
  if (address_1 === null) return '';
  return formatAddress({
    streetLines: [company, address_1, address_2],
    city,
    region: state,
    postcode,
    country,
  });
}

function getRefundedQty(refunds: ShopRefunds, lineId: number): number {
  const refundLines = refunds
    .flatMap((refund) => refund.line_items)
    .filter((line) =>
      line.meta_data.some(({ key, value }) => key === '_refunded_item_id' && Number(value) === lineId),
    );
  return sumBy(refundLines, (line) => Math.abs(line.quantity));
}

function convertLine(line: ShopOrder['line_items'][number], refunds: ShopRefunds): SourceOrderLine {
  // A key with a leading underscore is internal to the shop.
  const options = line.meta_data
    .filter(({ key, display_value }) => !key.startsWith('_') && display_value !== null)
    .map(({ key, display_key, display_value }) => `${display_key ?? key}: ${display_value}`);
  return {
    sku: line.sku,
    title: line.name ?? line.sku ?? '',
    variation: options.join(', ') || null,
    qty: Math.max(line.quantity - getRefundedQty(refunds, line.id), 0),
    unitPrice: line.price.toFixed(2),
  };
}

function getAmountDue({ payment_method, total, refunds }: ShopOrder): string | null {
  if (payment_method !== 'cod') return null;
  const amount = refunds.reduce((rest, refund) => rest.minus(refund.total.abs()), total);
  return amount.gt(0) ? amount.toFixed(2) : null;
}

/** Converts an order in status `processing`. */
export function convertOrder(order: ShopOrder, refunds: ShopRefunds): SourceOrder {
  const { billing, shipping, date_created_gmt } = order;
  const destination = shipping.address_1 === null ? billing : shipping;
  const shippingMethods = order.shipping_lines.map((line) => line.method_id ?? '');
  return createSourceOrder({
    sourceId: String(order.id),
    sourceNumber: order.number,
    createdAt: date_created_gmt && `${date_created_gmt.slice(0, 19)}.000Z`,
    customer: { name: getFullName(billing), email: billing.email, phone: billing.phone },
    shipName: getFullName(destination),
    shipPhone: destination.phone,
    shipAddress: convertAddress(destination),
    isPickup:
      shippingMethods.length > 0 && shippingMethods.every((method) => PICKUP_METHOD_PATTERN.test(method)),
    currency: order.currency,
    amountDue: getAmountDue(order),
    note: order.customer_note,
    lines: order.line_items.map((line) => convertLine(line, refunds)),
  });
}
