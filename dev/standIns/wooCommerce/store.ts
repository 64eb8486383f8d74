interface ShopAddressInput {
  first_name?: string;
  last_name?: string;
  company?: string;
  address_1?: string;
  address_2?: string;
  city?: string;
  state?: string;
  postcode?: string;
  country?: string;
  phone?: string;
}

/** Omitted fields describe a paid order that ships to its billing address in Bristol. */
interface ShopOrderInput {
  /** A null `sku` represents a deleted product. */
  lines: { sku: string | null; title?: string; qty?: number; unitPrice?: string; refundedQty?: number }[];
  id?: number;
  status?: string;
  paymentMethod?: string;
  shippingMethod?: string;
  billing?: ShopAddressInput & { email?: string };
  shipping?: ShopAddressInput;
  currency?: string;
  note?: string;
}

export interface StoredOrder extends ShopOrderInput {
  id: number;
  status: string;
  createdAtMs: number;
  modifiedAtMs: number;
  notes: { id: number; note: string; customer_note: boolean }[];
}

export interface ShopItemInput {
  sku?: string;
  barcode?: string;
  unitPrice?: string;
  /** Omitted when the shop does not manage the item's stock. */
  stockQty?: number;
  isVirtual?: boolean;
}

interface ShopProductInput extends ShopItemInput {
  name: string;
  variations?: (ShopItemInput & { option: string })[];
}

export interface StoredProduct extends ShopProductInput {
  id: number;
  variations: (ShopItemInput & { id: number; option: string })[];
}

export interface ShopStore {
  addOrder: (order: ShopOrderInput) => StoredOrder;
  updateOrder: (id: number, changes: Partial<ShopOrderInput>) => StoredOrder;
  getOrder: (id: number) => StoredOrder | undefined;
  getOrders: () => StoredOrder[];
  addProduct: (product: ShopProductInput) => StoredProduct;
  getProduct: (id: number) => StoredProduct | undefined;
  getProducts: () => StoredProduct[];
  deleteProduct: (id: number) => void;
  clearShop: () => void;
}

export function createShopStore(getTimeMs: () => number): ShopStore {
  const orders = new Map<number, StoredOrder>();
  const products = new Map<number, StoredProduct>();
  let lastId = 1000;

  function allocateId(requestedId?: number): number {
    const id = requestedId ?? lastId + 1;
    lastId = Math.max(lastId, id);
    return id;
  }

  return {
    addOrder(input) {
      const timeMs = getTimeMs();
      const order = {
        status: 'processing',
        ...input,
        id: allocateId(input.id),
        createdAtMs: timeMs,
        modifiedAtMs: timeMs,
        notes: [],
      };
      orders.set(order.id, order);
      return order;
    },
    updateOrder(id, changes) {
      const order = orders.get(id);
      if (!order) throw new Error(`no shop order with id ${id}`);
      return Object.assign(order, changes, { modifiedAtMs: getTimeMs() });
    },
    getOrder: (id) => orders.get(id),
    getOrders: () => [...orders.values()],
    addProduct({ variations = [], ...input }) {
      const product = {
        ...input,
        id: allocateId(),
        variations: variations.map((item) => ({ ...item, id: allocateId() })),
      };
      products.set(product.id, product);
      return product;
    },
    getProduct: (id) => products.get(id),
    getProducts: () => [...products.values()],
    deleteProduct: (id) => void products.delete(id),
    clearShop() {
      orders.clear();
      products.clear();
    },
  };
}
