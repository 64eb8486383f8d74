import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { roleSchema } from '@/domain/auth/permissions';
import { routeSchema, stopSchema, type DeliveryRoute, type StopDetail } from '@/domain/deliveries/schemas';
import { getPackaging } from '@/domain/dispatch/scanCheck';
import { productSchema, type Product } from '@/domain/inventory/schemas';
import { locationSchema, type Location } from '@/domain/locations/schemas';
import type { UserNotification } from '@/domain/notifications/schemas';
import { orderSchema, type Order } from '@/domain/orders/schemas';
import { purchaseOrderSchema, type PurchaseOrder } from '@/domain/purchasing/schemas';
import type { CustomerReturn } from '@/domain/returns/schemas';
import type { Todo } from '@/domain/todos/schemas';
import { userSchema, type User } from '@/domain/users/schemas';

import { createRecord } from './records';

type OrderFields = Partial<Order> & {
  customerName: string;
  product: Product;
  qty?: number;
  qtyReserved?: number;
};

export interface MemoryData {
  date: string;
  location: Location;
  users: User[];
  products: Product[];
  /** Newest first. */
  orders: Order[];
  marketplaceOrders: OrderFields[];
  purchaseOrders: PurchaseOrder[];
  routes: DeliveryRoute[];
  signatures: NonNullable<StopDetail['signature']>[];
  returns: CustomerReturn[];
  todos: Todo[];
  notifications: UserNotification[];
}

export function addOrder(
  data: MemoryData,
  { product, qty = 2, qtyReserved = 0, ...fields }: OrderFields,
): Order {
  const orderId = randomUUID();
  const serial = 1001 + data.orders.length;
  const { lines, boxes, shipment } = orderSchema.shape;
  const customer = createRecord(orderSchema.shape.customer, { name: fields.customerName });
  const packaging = fields.status && {
    labelStatus: 'ready' as const,
    boxes: range(2).map((index) => createRecord(boxes.element, { orderId, mark: `BX-00${serial}${index}` })),
    shipment: createRecord(shipment.unwrap(), { orderId, trackingNo: `TRK${serial}`, status: 'ready' }),
  };
  const order = createRecord(orderSchema, {
    id: orderId,
    number: `SO-${serial}`,
    status: 'new',
    labelStatus: 'none',
    channel: 'phone',
    fulfillmentMethod: 'own_delivery',
    fulfillmentLocationId: data.location.id,
    customerId: customer.id,
    customer,
    shipAddress: '12 Queen Square, Bristol BS1 4NT',
    total: (qty * Number(product.unitPrice)).toFixed(2),
    currency: 'GBP',
    lines: [
      createRecord(lines.element, {
        ...product,
        id: randomUUID(),
        orderId,
        productId: product.id,
        qty,
        qtyReserved,
      }),
    ],
    ...packaging,
    ...fields,
  });
  data.orders.unshift(order);
  return order;
}

function addProduct(
  data: MemoryData,
  name: string,
  { onHand = 12, reserved = 0, reorderPoint = 0 } = {},
): Product {
  const id = randomUUID();
  const level = createRecord(productSchema.shape.stockLevels.element, {
    productId: id,
    locationId: data.location.id,
    locationName: data.location.name,
    onHand,
    reserved,
    available: onHand - reserved,
    reorderPoint,
  });
  const product = createRecord(productSchema, {
    id,
    name,
    sku: name.toUpperCase(),
    unitPrice: '12.50',
    reorderPoint,
    stockLevels: [level],
  });
  data.products.push(product);
  return product;
}

function addRoute({ date, location, users, routes }: MemoryData, order: Order): void {
  const id = randomUUID();
  const stop = createRecord(stopSchema, {
    routeId: id,
    orderId: order.id,
    seq: 1,
    status: 'pending',
    lat: 51.4504,
    lng: -2.5947,
    order: stopSchema.shape.order.parse({
      ...order,
      ...getPackaging(order),
      address: order.shipAddress,
      phone: null,
    }),
  });
  const driverId = users.find((user) => user.role === 'driver')?.id;
  const header = { id, date, location, locationId: location.id, driverId, startTime: '09:00' };
  routes.push(createRecord(routeSchema, { ...header, status: 'active', stops: [stop] }));
}

function addPurchaseOrder(
  { date, location, purchaseOrders }: MemoryData,
  { id: productId, sku, name }: Product,
): void {
  const id = randomUUID();
  const qtyOrdered = 10;
  const order = createRecord(purchaseOrderSchema, {
    id,
    number: 'PO-1001',
    supplier: 'Mendip Roasters',
    status: 'open',
    locationId: location.id,
    locationName: location.name,
    expectedDate: date,
    lineCount: 1,
    qtyOrdered,
    qtyOutstanding: qtyOrdered,
    lines: [
      createRecord(purchaseOrderSchema.shape.lines.element, { poId: id, productId, sku, name, qtyOrdered }),
    ],
  });
  purchaseOrders.push(order);
}

/** Holds the set-up of each acceptance check. Each user's username is their role. */
export function createMemoryData(): MemoryData {
  const address = '1 Feeder Road, Bristol BS2 0SB';
  const location = createRecord(locationSchema, {
    name: 'Main warehouse',
    type: 'warehouse',
    address,
    lat: 51.4495,
    lng: -2.5743,
  });
  const data: MemoryData = {
    date: new Date().toISOString().slice(0, 10),
    location,
    users: roleSchema.options.map((role) =>
      createRecord(userSchema, {
        role,
        username: role,
        name: role,
        homeLocationId: location.id,
        active: true,
      }),
    ),
    products: [],
    orders: [],
    marketplaceOrders: [],
    purchaseOrders: [],
    routes: [],
    signatures: [],
    returns: [],
    todos: [],
    notifications: [],
  };

  const product = addProduct(data, 'Mug', { reserved: 4 });
  const grinder = addProduct(data, 'Grinder', { onHand: 6, reorderPoint: 5 });
  addPurchaseOrder(data, addProduct(data, 'Beans'));
  addOrder(data, { customerName: 'Dev Patel', status: 'labelled', product, qtyReserved: 2 });
  addOrder(data, { customerName: 'Eve Marsh', status: 'labelled', product, qtyReserved: 2 });
  addOrder(data, { customerName: 'Finn Walsh', status: 'labelled', product: grinder, qty: 1 });
  addOrder(data, { customerName: 'Gwen Price', status: 'delivered', product });
  addRoute(data, addOrder(data, { customerName: 'Priya Shah', status: 'dispatched', product }));
  for (const [index, customerName] of ['Ada Byrne', 'Ben Cole', 'Cara Dunn'].entries()) {
    const fields: OrderFields = {
      customerName,
      product,
      channel: 'marketplace',
      externalRef: `market:${index}`,
    };
    data.marketplaceOrders.push(fields);
    if (index === 0) addOrder(data, fields);
  }
  return data;
}
