import { readCommonLine, type OrderFormat } from '../orderFormat';
import { hasEventDate, type OrderRows } from '../orderRows';
import { REPORT_NAMES } from '../reportNames';

type ShopifyColumn =
  | 'financialStatus'
  | 'fulfillmentStatus'
  | 'cancelledAt'
  | 'lineStatus'
  | 'requiresShipping'
  | 'shippingMethod'
  | 'paymentMethod'
  | 'outstandingBalance'
  | 'total'
  | 'billingPhone';

const PAYMENT_STATES = {
  paid: 'paid',
  partiallyrefunded: 'paid',
  partiallypaid: 'partial',
  pending: 'unpaid',
  unpaid: 'unpaid',
  authorized: 'unpaid',
  expired: 'unpaid',
  refunded: 'cancelled',
  voided: 'cancelled',
} as const;

const FULFILLMENT_STATES = {
  unfulfilled: 'open',
  pending: 'open',
  partial: 'partial',
  partiallyfulfilled: 'partial',
  fulfilled: 'shipped',
  restocked: 'removed',
  noteligible: 'removed',
} as const;

/** Matches the shop's own counter, but not a carrier service such as "DPD Pickup" or "Pickup point". */
const PICKUP_METHOD_PATTERN =
  /^(?:(?:free|local|in[ -]?store|store|customer|click (?:and|&)) )*(?:pick[ -]?up|collect(?:ion)?)\b(?!\+|.*\b(?:point|locker|plus|parcel ?shop|post office|on delivery)\b)/i;

function isCashOnDelivery(order: OrderRows<ShopifyColumn>): boolean {
  return /cash on delivery|\bcod\b/i.test(order.readText('paymentMethod') ?? '');
}

function readAmountDue(order: OrderRows<ShopifyColumn>): string | null {
  const payment = order.readKeyword('financialStatus', PAYMENT_STATES);
  if (payment === 'paid') return null;
  return (
    order.readMoney('outstandingBalance') ??
    (payment === 'unpaid' ? order.readMoney('total') : null) ??
    order.firstRow.throwMissingValue('outstandingBalance')
  );
}

/** Shopify's built-in local pickup has the location's name as its method, and no recipient or address. */
function isPickup(order: OrderRows<ShopifyColumn>): boolean {
  const method = order.readText('shippingMethod');
  if (method === null) return false;
  const destination = order.readText('shipName') ?? order.readText('address1') ?? order.readText('country');
  return destination === null || PICKUP_METHOD_PATTERN.test(method);
}

export const shopifyFormat: OrderFormat<ShopifyColumn> = {
  reportName: REPORT_NAMES.shopify,
  layout: {
    columns: {
      orderNumber: ['Name'],
      createdAt: ['Created at'],
      financialStatus: ['Financial Status'],
      fulfillmentStatus: ['Fulfillment Status'],
      cancelledAt: ['Cancelled at', 'Canceled at'],
      customerName: ['Billing Name'],
      email: ['Email'],
      phone: ['Phone'],
      billingPhone: ['Billing Phone'],
      shipName: ['Shipping Name'],
      shipPhone: ['Shipping Phone'],
      company: ['Shipping Company'],
      address1: ['Shipping Address1'],
      address2: ['Shipping Address2'],
      city: ['Shipping City'],
      region: ['Shipping Province Name', 'Shipping Province'],
      postcode: ['Shipping Zip'],
      country: ['Shipping Country'],
      shippingMethod: ['Shipping Method'],
      paymentMethod: ['Payment Method'],
      outstandingBalance: ['Outstanding Balance'],
      total: ['Total'],
      currency: ['Currency'],
      note: ['Notes'],
      sku: ['Lineitem sku'],
      title: ['Lineitem name'],
      qty: ['Lineitem quantity'],
      unitPrice: ['Lineitem price'],
      lineStatus: ['Lineitem fulfillment status'],
      requiresShipping: ['Lineitem requires shipping'],
    },
    requiredColumns: [
      'orderNumber',
      'financialStatus',
      'cancelledAt',
      'address1',
      'title',
      'qty',
      'lineStatus',
    ],
    notation: { decimalSeparator: 'point' },
  },

  getSkipReason(order) {
    if (hasEventDate(order.findRow('cancelledAt'), 'cancelledAt')) return 'cancelled';
    const payment =
      order.readKeyword('financialStatus', PAYMENT_STATES) ??
      order.firstRow.throwMissingValue('financialStatus');
    if (payment === 'cancelled') return 'cancelled';
    if (order.readKeyword('fulfillmentStatus', FULFILLMENT_STATES) === 'shipped') return 'shipped';
    return payment === 'paid' || isCashOnDelivery(order) ? null : 'unpaid';
  },

  readLine(row) {
    if (row.readBoolean('requiresShipping') === false) return null;
    const state = row.readKeyword('lineStatus', FULFILLMENT_STATES) ?? row.throwMissingValue('lineStatus');
    if (state === 'partial') throw row.createError('lineStatus', 'partly_shipped_line');
    return state === 'open' ? readCommonLine(row) : null;
  },

  readOverrides: (order, { customer }) => ({
    customer: { ...customer, phone: customer.phone ?? order.readIdentifier('billingPhone') },
    isPickup: isPickup(order),
    amountDue: readAmountDue(order),
  }),
};
