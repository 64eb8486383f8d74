import Big from 'big.js';

import { readCommonLine, type OrderFormat } from '../orderFormat';
import { REPORT_NAMES } from '../reportNames';

const IS_FULFILLED_BY_AMAZON = { amazon: true, afn: true, merchant: false, mfn: false };

/** The Unshipped Orders report and the order report. Both list paid orders only. */
export const amazonFormat: OrderFormat<'qtyToShip' | 'lineTotal' | 'fulfillmentChannel'> = {
  reportName: REPORT_NAMES.amazon,
  layout: {
    columns: {
      orderNumber: ['order-id'],
      createdAt: ['purchase-date'],
      fulfillmentChannel: ['fulfillment-channel'],
      customerName: ['buyer-name'],
      email: ['buyer-email'],
      phone: ['buyer-phone-number'],
      shipName: ['recipient-name'],
      shipPhone: ['ship-phone-number'],
      address1: ['ship-address-1'],
      address2: ['ship-address-2'],
      address3: ['ship-address-3'],
      city: ['ship-city'],
      region: ['ship-state'],
      postcode: ['ship-postal-code'],
      country: ['ship-country'],
      currency: ['currency'],
      note: ['delivery-instructions'],
      sku: ['sku'],
      title: ['product-name'],
      qty: ['quantity-purchased'],
      qtyToShip: ['quantity-to-ship'],
      lineTotal: ['item-price'],
    },
    requiredColumns: ['orderNumber', 'sku', 'qty'],
    notation: { decimalSeparator: 'point' },
    hasLiteralQuotes: true,
  },

  getSkipReason(order) {
    if (order.readKeyword('fulfillmentChannel', IS_FULFILLED_BY_AMAZON)) return 'fulfilled_by_marketplace';
    if (order.rows.every((row) => row.readQuantity('qty') === 0)) return 'cancelled';
    return order.rows.every((row) => row.readQuantity('qtyToShip') === 0) ? 'shipped' : null;
  },

  readLine(row) {
    const line = readCommonLine(row);
    if (line.qty === 0) return null;
    const lineTotal = row.readMoney('lineTotal');
    return {
      ...line,
      qty: row.hasColumn('qtyToShip')
        ? (row.readQuantity('qtyToShip') ?? row.throwMissingValue('qtyToShip'))
        : line.qty,
      unitPrice: lineTotal && Big(lineTotal).div(line.qty).toFixed(2),
    };
  },
};
