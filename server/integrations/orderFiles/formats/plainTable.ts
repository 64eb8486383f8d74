import { mapValues } from 'es-toolkit';

import { addDeliveryPrefixes, hasHeaderNames, type TableFile } from '@/server/integrations/tables';

import { readCommonLine, type OrderFormat } from '../orderFormat';

const SKIP_REASONS_BY_STATUS = {
  open: null,
  new: null,
  paid: null,
  processing: null,
  unpaid: 'unpaid',
  shipped: 'shipped',
  completed: 'shipped',
  cancelled: 'cancelled',
  canceled: 'cancelled',
  refunded: 'cancelled',
} as const;

const ADDRESS_COLUMNS = {
  address1: ['Address', 'Address 1', 'Address line 1', 'Street', 'Street address'],
  address2: ['Address 2', 'Address line 2'],
  address3: ['Address 3', 'Address line 3'],
  city: ['City', 'Town', 'Town/City'],
  region: ['Region', 'County', 'State', 'Province'],
  postcode: ['Postcode', 'Postal code', 'Zip', 'Zip code'],
  country: ['Country', 'Country code'],
};

/** Beside a delivery address, an unqualified one is the billing address, and none of its parts is read. */
function getAddressColumns(file: TableFile): typeof ADDRESS_COLUMNS {
  const { address1 } = ADDRESS_COLUMNS;
  const hasBillingAddress = hasHeaderNames(file, [address1, addDeliveryPrefixes(address1)]);
  return mapValues(ADDRESS_COLUMNS, (names) => [
    ...addDeliveryPrefixes(names),
    ...(hasBillingAddress ? [] : names),
  ]);
}

/** Loadbay's own table of orders; see docs/import-formats.md. */
export function createPlainTableFormat(file: TableFile): OrderFormat<'status' | 'isPickup' | 'amountDue'> {
  return {
    layout: {
      columns: {
        orderNumber: ['Order number', 'Order no', 'Order ID', 'Order #', 'Order'],
        createdAt: ['Order date', 'Created at', 'Date'],
        status: ['Status', 'Order status'],
        customerName: ['Customer name', 'Customer', 'Buyer name', 'Buyer', 'Full name', 'Name'],
        email: ['Email', 'Customer email', 'Email address'],
        phone: ['Phone', 'Customer phone', 'Phone number', 'Telephone'],
        shipName: ['Recipient name', 'Recipient', ...addDeliveryPrefixes(['Name'])],
        shipPhone: ['Recipient phone', ...addDeliveryPrefixes(['Phone'])],
        company: ['Company'],
        ...getAddressColumns(file),
        isPickup: ['Pickup', 'Collection'],
        currency: ['Currency'],
        amountDue: ['Cash due', 'Amount due'],
        note: ['Note', 'Notes'],
        sku: ['SKU', 'Product code', 'Item code'],
        title: ['Product', 'Product name', 'Title', 'Item', 'Item name', 'Description'],
        variation: ['Variation', 'Variant'],
        qty: ['Quantity', 'Qty'],
        unitPrice: ['Unit price', 'Price'],
      },
      requiredColumns: ['orderNumber', 'qty'],
    },
    getSkipReason: (order) => order.readKeyword('status', SKIP_REASONS_BY_STATUS),
    readLine: readCommonLine,
    readOverrides(order) {
      order.assertConsistentValues('amountDue');
      return { isPickup: order.readBoolean('isPickup') ?? false, amountDue: order.readMoney('amountDue') };
    },
  };
}
