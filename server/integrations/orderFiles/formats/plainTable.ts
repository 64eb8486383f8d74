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

/** Loadbay's own table of orders; see docs/import-formats.md. */
export const plainTableFormat: OrderFormat<'status' | 'isPickup' | 'amountDue'> = {
  layout: {
    columns: {
      orderNumber: ['Order number', 'Order no', 'Order ID', 'Order #', 'Order'],
      createdAt: ['Order date', 'Created at', 'Date'],
      status: ['Status', 'Order status'],
      customerName: ['Customer name', 'Customer'],
      email: ['Email', 'Customer email', 'Email address'],
      phone: ['Phone', 'Customer phone', 'Phone number', 'Telephone'],
      shipName: ['Recipient name', 'Recipient', 'Ship name'],
      shipPhone: ['Recipient phone', 'Ship phone'],
      company: ['Company'],
      address1: [
        'Address',
        'Address 1',
        'Address line 1',
        'Delivery address',
        'Shipping address',
        'Ship address',
        'Street',
      ],
      address2: ['Address 2', 'Address line 2'],
      address3: ['Address 3', 'Address line 3'],
      city: ['City', 'Town', 'Ship city'],
      region: ['Region', 'County', 'State', 'Province', 'Ship region'],
      postcode: ['Postcode', 'Postal code', 'Zip', 'Zip code', 'Ship postal code'],
      country: ['Country', 'Ship country'],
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
