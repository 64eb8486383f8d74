import { randomUUID } from 'node:crypto';

import { range, retry, uniq } from 'es-toolkit';

import type { Random } from '@/server/solver/search/random';

import { createTestCompany, TEST_PASSWORD, TEST_WAREHOUSE } from '../helpers/company';
import { createTestRoute } from '../helpers/deliveries';
import { createTestPickList } from '../helpers/picking';
import { createTestPurchaseOrder } from '../helpers/purchasing';
import { createTestCustomer, createTestOrder, createTestProduct, waitUntil } from '../helpers/records';
import { createTestReturn } from '../helpers/returns';
import type { Cluster } from './cluster';

const WAREHOUSE_USER_COUNT = 14;
const DRIVER_COUNT = 6;
/** Few, so that the devices contend for the same stock levels. */
const PRODUCT_COUNT = 12;
const STOPS_PER_ROUTE = 4;
const RETURNS_PER_ORDER = 3;
const ORDERS_PER_PICK_LIST = 2;
const LABEL_TIMEOUT_MS = 600_000;

/** On an overloaded machine, the server can close an idle connection just as a request reuses it. */
function addRetries(client) {
  return {
    ...client,
    get: (path: string) => retry(() => client.get(path), 3),
    post: (path: string, body?: unknown, options = { idempotencyKey: randomUUID() }) =>
      retry(() => client.post(path, body, options), 3),
  };
}

/** Creates the company's locations, products and one user per device. */
export async function createFixtures({ instances, pool }: Cluster) {
  const company = await createTestCompany({ apiUrl: instances[0].apiUrl }, pool);
  for (const role of ['manager', 'office', 'warehouse']) company[role] = addRetries(company[role]);

  function createUsers(role: string, userCount: number) {
    return Promise.all(
      range(userCount).map((index) => {
        const username = `${role}${index}`;
        return company.manager.post('/users', { username, name: username, role, password: TEST_PASSWORD });
      }),
    );
  }

  return {
    company,
    store: await company.manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store', type: 'store' }),
    customer: await createTestCustomer(company),
    warehouseUsers: await createUsers('warehouse', WAREHOUSE_USER_COUNT),
    drivers: await createUsers('driver', DRIVER_COUNT),
    products: await Promise.all(
      range(PRODUCT_COUNT).map(() => createTestProduct(company, { onHand: 100_000 })),
    ),
    stocktake: await company.manager.post('/stocktakes', { locationId: company.location.id }),
  };
}
export type Fixtures = Awaited<ReturnType<typeof createFixtures>>;

/** Creates the records that the commands of one round work on. */
export async function createRoundRecords(
  { company, store, customer, drivers, products }: Fixtures,
  random: Random,
) {
  const drawProductId = () => random.drawItem(products).id;
  function createOrder(qty: number, fields: object) {
    return createTestOrder(company, {
      customerId: customer.id,
      lines: [{ productId: drawProductId(), qty }],
      ...fields,
    });
  }

  async function findLabelledOrder(id: string) {
    const order = await company.manager.get(`/orders/${id}`);
    return order.status === 'labelled' && order;
  }

  const orders = await Promise.all(range(STOPS_PER_ROUTE).map(() => createOrder(2, {})));
  const orderIds = orders.map((order) => order.id);
  for (const action of ['confirm', 'pack', 'label'])
    await company.manager.post(`/orders/bulk-${action}`, { orderIds });
  const returnedOrder = await createOrder(RETURNS_PER_ORDER, {
    status: 'dispatched',
    fulfillmentMethod: 'carrier',
  });
  await company.manager.post(`/orders/${returnedOrder.id}/deliver`);
  const previousDriverId = random.drawItem(drivers).id;
  const route = await createTestRoute(company, { orders, driverId: previousDriverId });
  // A route can be on the phones of both its current and its former driver.
  const driverId = random.drawBoolean(0.3) ? random.drawItem(drivers).id : previousDriverId;
  if (driverId !== previousDriverId) await company.manager.patch(`/routes/${route.id}`, { driverId });
  return {
    orders: await Promise.all(orderIds.map((id) => waitUntil(() => findLabelledOrder(id), LABEL_TIMEOUT_MS))),
    route,
    driverIds: uniq<string>([driverId, previousDriverId]),
    returns: await Promise.all(
      range(RETURNS_PER_ORDER).map(() => createTestReturn(company, returnedOrder, [1])),
    ),
    pickList: await createTestPickList(
      company,
      await Promise.all(range(ORDERS_PER_PICK_LIST).map(() => createOrder(8, { status: 'confirmed' }))),
    ),
    purchaseOrder: await createTestPurchaseOrder(company, {
      lines: [{ productId: drawProductId(), qtyOrdered: 16 }],
    }),
    transfer: await company.manager.post('/transfers', {
      fromLocationId: company.location.id,
      toLocationId: store.id,
      lines: [{ productId: drawProductId(), qty: 8 }],
    }),
  };
}
export type RoundRecords = Awaited<ReturnType<typeof createRoundRecords>>;
