import Papa from 'papaparse';

import { sumLineValues } from '@/domain/common/money';

export interface MarketplaceOrder {
  /** The order number, such as `#1001`. */
  name: string;
  lines: { sku: string; title?: string; qty?: number; unitPrice?: string }[];
  status?: 'paid' | 'unpaid' | 'cash_on_delivery' | 'fulfilled' | 'cancelled';
  createdAt?: Date;
  customerName?: string;
  email?: string;
  phone?: string;
  street?: string;
  city?: string;
  postcode?: string;
  country?: string;
  currency?: string;
  isPickup?: boolean;
  note?: string;
}

const HEADERS = [
  'Name',
  'Email',
  'Financial Status',
  'Fulfillment Status',
  'Currency',
  'Total',
  'Shipping Method',
  'Created at',
  'Lineitem quantity',
  'Lineitem name',
  'Lineitem price',
  'Lineitem sku',
  'Lineitem requires shipping',
  'Lineitem fulfillment status',
  'Billing Name',
  'Billing Phone',
  'Shipping Name',
  'Shipping Address1',
  'Shipping City',
  'Shipping Zip',
  'Shipping Country',
  'Shipping Phone',
  'Notes',
  'Cancelled at',
  'Payment Method',
  'Outstanding Balance',
] as const;
type ExportRow = Partial<Record<(typeof HEADERS)[number], string | number>>;

function buildRows(order: MarketplaceOrder): ExportRow[] {
  const { status = 'paid', customerName = 'Priya Nair', createdAt = new Date() } = order;
  const timestamp = `${createdAt.toISOString().slice(0, 19).replace('T', ' ')} +0000`;
  const lines = order.lines.map(({ sku, title = sku, qty = 1, unitPrice = '10.00' }) => ({
    sku,
    title,
    qty,
    unitPrice,
  }));
  const total = sumLineValues(lines);
  const isPaid = status !== 'unpaid' && status !== 'cash_on_delivery';

  const orderCells: ExportRow = {
    'Financial Status': isPaid ? 'paid' : 'pending',
    'Fulfillment Status': status === 'fulfilled' ? 'fulfilled' : 'unfulfilled',
    Currency: order.currency ?? 'GBP',
    Total: total,
    'Shipping Method': order.isPickup ? 'Local pickup' : 'Standard',
    'Billing Name': customerName,
    'Billing Phone': order.phone,
    'Shipping Name': customerName,
    'Shipping Address1': order.street ?? '14 Harbour Road',
    'Shipping City': order.city ?? 'Bristol',
    'Shipping Zip': (order.postcode ?? 'BS1 5TY').replace(/^\d+$/, "'$&"),
    'Shipping Country': order.country ?? 'GB',
    'Shipping Phone': order.phone,
    Notes: order.note,
    'Cancelled at': status === 'cancelled' ? timestamp : '',
    'Payment Method': status === 'cash_on_delivery' ? 'Cash on Delivery (COD)' : 'Shopify Payments',
    'Outstanding Balance': isPaid ? '0.00' : total,
  };

  return lines.map((line, index) => ({
    ...(index === 0 && orderCells),
    Name: order.name,
    Email: order.email,
    'Created at': timestamp,
    'Lineitem quantity': line.qty,
    'Lineitem name': line.title,
    'Lineitem price': line.unitPrice,
    'Lineitem sku': line.sku,
    'Lineitem requires shipping': 'true',
    'Lineitem fulfillment status': status === 'fulfilled' ? 'fulfilled' : 'pending',
  }));
}

/** Returns the orders as the CSV of a Shopify orders export. Omitted fields describe a paid order in Bristol. */
export function buildShopifyExport(orders: readonly MarketplaceOrder[]): string {
  return Papa.unparse({ fields: [...HEADERS], data: orders.flatMap(buildRows) }, { newline: '\n' });
}
