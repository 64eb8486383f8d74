import { decodeHTMLStrict } from 'entities';

import { readCommonLine, type OrderFormat } from '../orderFormat';
import { hasEventDate } from '../orderRows';
import { REPORT_NAMES } from '../reportNames';

const PERSONALIZATION_PATTERN = /(?:^|,)\s?Personali[sz]ation:([^]*)/;

export const etsyFormat: OrderFormat<'paidAt' | 'shippedAt'> = {
  reportName: REPORT_NAMES.etsy,
  layout: {
    columns: {
      orderNumber: ['Order ID'],
      createdAt: ['Sale Date'],
      paidAt: ['Date Paid'],
      shippedAt: ['Date Shipped', 'Date Posted', 'Date Dispatched'],
      customerName: ['Buyer'],
      shipName: ['Ship Name', 'Delivery Name'],
      address1: ['Ship Address1', 'Delivery Address1'],
      address2: ['Ship Address2', 'Delivery Address2'],
      city: ['Ship City', 'Delivery City'],
      region: ['Ship State', 'Delivery State'],
      postcode: ['Ship Zipcode', 'Delivery Zipcode'],
      country: ['Ship Country', 'Delivery Country'],
      currency: ['Currency'],
      sku: ['SKU'],
      title: ['Item Name'],
      variation: ['Variations'],
      qty: ['Quantity'],
      unitPrice: ['Price'],
    },
    requiredColumns: ['orderNumber', 'paidAt', 'shippedAt', 'title', 'qty'],
    notation: { dateOrder: 'month_first', decimalSeparator: 'point' },
  },

  getSkipReason(order) {
    if (order.rows.every((row) => hasEventDate(row, 'shippedAt'))) return 'shipped';
    return hasEventDate(order.findRow('paidAt'), 'paidAt') ? null : 'unpaid';
  },

  readLine(row) {
    if (hasEventDate(row, 'shippedAt')) return null;
    const line = readCommonLine(row);
    return {
      ...line,
      title: decodeHTMLStrict(line.title),
      variation: line.variation && decodeHTMLStrict(line.variation),
    };
  },

  readOverrides(_order, { customer, shipName, shipAddress, lines }) {
    // The buyer's own text moves to the note, so that the variation identifies the same product in every order.
    const personalizations = lines.flatMap(({ title, variation }) => {
      const text = variation?.match(PERSONALIZATION_PATTERN)?.[1];
      return text ? `${title}: ${text.trim()}` : [];
    });
    // `Buyer` has the form "Name (username)".
    const name = customer.name && decodeHTMLStrict(customer.name).replace(/ \([^()]*\)$/, '');
    return {
      customer: { ...customer, name },
      shipName: shipName && decodeHTMLStrict(shipName),
      shipAddress: decodeHTMLStrict(shipAddress),
      note: personalizations.join('\n') || null,
      lines: lines.map((line) => ({
        ...line,
        variation: line.variation?.replace(PERSONALIZATION_PATTERN, '') || null,
      })),
    };
  },
};
