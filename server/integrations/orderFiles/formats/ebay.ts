import { readCommonLine, type OrderFormat } from '../orderFormat';
import { hasEventDate, type OrderRow } from '../orderRows';
import { REPORT_NAMES } from '../reportNames';

type EbayColumn = 'itemNumber' | 'paidAt' | 'shippedAt' | 'fulfillmentProgram';

/** The report has no currency column; each amount carries one of these signs or an ISO code. */
const CURRENCIES_BY_SIGN = new Map([
  ['$', 'USD'],
  ['US$', 'USD'],
  ['AU$', 'AUD'],
  ['C$', 'CAD'],
  ['£', 'GBP'],
  ['€', 'EUR'],
]);

function getCurrency(amountText: string | null): string | null {
  const sign = amountText?.replace(/[\d\s.,]/g, '') ?? '';
  return CURRENCIES_BY_SIGN.get(sign) ?? (/^[A-Z]{3}$/.test(sign) ? sign : null);
}

/** An order of several items starts with a summary row that has totals and no item. */
function isItemRow(row: OrderRow<EbayColumn>): boolean {
  return row.hasValue('itemNumber') || row.hasValue('title');
}

function isShipped(row: OrderRow<EbayColumn>): boolean {
  return hasEventDate(row, 'shippedAt');
}

export const ebayFormat: OrderFormat<EbayColumn> = {
  reportName: REPORT_NAMES.ebay,
  layout: {
    columns: {
      orderNumber: ['Order Number'],
      createdAt: ['Sale Date'],
      paidAt: ['Paid On Date'],
      shippedAt: ['Shipped On Date', 'Dispatched On Date', 'Posted On Date'],
      fulfillmentProgram: ['eBay Fulfillment Program', 'eBay Fulfilment Programme'],
      customerName: ['Buyer Name'],
      email: ['Buyer Email'],
      shipName: ['Ship To Name', 'Post To Name'],
      shipPhone: ['Ship To Phone', 'Post To Phone'],
      address1: ['Ship To Address 1', 'Post To Address 1'],
      address2: ['Ship To Address 2', 'Post To Address 2'],
      city: ['Ship To City', 'Post To City'],
      region: ['Ship To State', 'Post To County', 'Post To State'],
      postcode: ['Ship To Zip', 'Post To Postcode', 'Post To Postal Code'],
      country: ['Ship To Country', 'Post To Country'],
      note: ['Buyer Note'],
      itemNumber: ['Item Number'],
      sku: ['Custom Label'],
      title: ['Item Title'],
      variation: ['Variation Details'],
      qty: ['Quantity'],
      unitPrice: ['Sold For'],
    },
    requiredColumns: ['orderNumber', 'paidAt', 'shippedAt', 'title', 'qty'],
    footerPattern: /^\s*(?:record\(s\) downloaded|Seller ID ?:)/i,
  },

  getSkipReason(order) {
    if (order.readBoolean('fulfillmentProgram')) return 'fulfilled_by_marketplace';
    const itemRows = order.rows.filter(isItemRow);
    const isOrderShipped = itemRows.some(isShipped) ? itemRows.every(isShipped) : order.rows.some(isShipped);
    if (isOrderShipped) return 'shipped';
    return hasEventDate(order.findRow('paidAt'), 'paidAt') ? null : 'unpaid';
  },

  readLine: (row) => (isItemRow(row) && !isShipped(row) ? readCommonLine(row) : null),

  readOverrides: (order) => ({ currency: getCurrency(order.readText('unitPrice')) }),
};
