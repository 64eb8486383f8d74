import { sumLineValues } from '@/domain/common/money';

import type { ShopItemInput, StoredOrder, StoredProduct } from './store';

type Resource = Record<string, unknown>;

const EMPTY_ADDRESS = {
  first_name: '',
  last_name: '',
  company: '',
  address_1: '',
  address_2: '',
  city: '',
  state: '',
  postcode: '',
  country: '',
  phone: '',
};

const DEFAULT_BILLING = {
  ...EMPTY_ADDRESS,
  first_name: 'Tom',
  last_name: 'Okafor',
  address_1: '8 Queen Square',
  city: 'Bristol',
  postcode: 'BS1 4JE',
  country: 'GB',
  email: 'tom.okafor@example.com',
  phone: '07700 900456',
};

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 19);
}

function getLines(order: StoredOrder): (Required<StoredOrder['lines'][number]> & { id: number })[] {
  return order.lines.map(
    ({ sku, title = sku ?? 'Discontinued item', qty = 1, unitPrice = '10.00', refundedQty = 0 }, index) => ({
      id: order.id * 1000 + index,
      sku,
      title,
      qty,
      unitPrice,
      refundedQty,
    }),
  );
}

export function serializeRefunds(
  order: StoredOrder,
): { id: number; total: string; line_items: Resource[] }[] {
  return getLines(order)
    .filter((line) => line.refundedQty > 0)
    .map(({ id, title, refundedQty, unitPrice }) => ({
      id,
      total: `-${sumLineValues([{ qty: refundedQty, unitPrice }])}`,
      line_items: [
        { name: title, quantity: -refundedQty, meta_data: [{ key: '_refunded_item_id', value: String(id) }] },
      ],
    }));
}

/** An id is 0 when the line has no such product or variation. */
function findItemIds(products: StoredProduct[], sku: string | null): Resource {
  const product = products.find((parent) => [parent, ...parent.variations].some((item) => item.sku === sku));
  const variation = product?.variations.find((item) => item.sku === sku);
  return { product_id: product?.id ?? 0, variation_id: variation?.id ?? 0 };
}

export function serializeOrder(order: StoredOrder, products: StoredProduct[], utcOffsetMs: number): Resource {
  const lines = getLines(order);
  return {
    id: order.id,
    number: String(order.id),
    status: order.status,
    currency: order.currency ?? 'GBP',
    date_created: formatTime(order.createdAtMs + utcOffsetMs),
    date_created_gmt: formatTime(order.createdAtMs),
    date_modified: formatTime(order.modifiedAtMs + utcOffsetMs),
    date_modified_gmt: formatTime(order.modifiedAtMs),
    total: sumLineValues(lines),
    payment_method: order.paymentMethod ?? 'stripe',
    customer_note: order.note ?? '',
    billing: { ...DEFAULT_BILLING, ...order.billing },
    shipping: { ...EMPTY_ADDRESS, ...order.shipping },
    shipping_lines: [{ method_id: order.shippingMethod ?? 'flat_rate' }],
    refunds: serializeRefunds(order).map(({ id, total }) => ({ id, reason: '', total })),
    line_items: lines.map((line) => ({
      id: line.id,
      name: line.title,
      sku: line.sku,
      ...findItemIds(products, line.sku),
      quantity: line.qty,
      total: sumLineValues([line]),
      price: Number(line.unitPrice),
      meta_data: [{ key: '_reduced_stock', value: String(line.qty), display_value: String(line.qty) }],
    })),
  };
}

function serializeItem(item: ShopItemInput & { id: number }): Resource {
  return {
    id: item.id,
    sku: item.sku ?? '',
    global_unique_id: item.barcode ?? '',
    price: item.unitPrice ?? '',
    virtual: item.isVirtual ?? false,
    manage_stock: item.stockQty !== undefined,
    stock_quantity: item.stockQty ?? null,
  };
}

export function serializeProduct(product: StoredProduct): Resource {
  const options = product.variations.map(({ option }) => option);
  return {
    ...serializeItem(product),
    name: product.name.replaceAll('&', '&amp;'),
    type: options.length > 0 ? 'variable' : 'simple',
    attributes: options.length > 0 ? [{ name: 'Option', options }] : [],
  };
}

export function serializeVariation(
  variation: StoredProduct['variations'][number],
  parent: StoredProduct,
): Resource {
  const isStockInherited = variation.stockQty === undefined && parent.stockQty !== undefined;
  return {
    ...serializeItem({ ...variation, sku: variation.sku ?? parent.sku }),
    ...(isStockInherited && { manage_stock: 'parent', stock_quantity: parent.stockQty }),
    attributes: [{ name: 'Option', option: variation.option }],
  };
}
