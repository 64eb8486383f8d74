import { afterAll } from 'vitest';

import { startMemoryApi } from '@/dev/standIns/memoryApi';

import { signInClient, TEST_PASSWORD } from '../helpers/company';
import { createTestRoute } from '../helpers/deliveries';
import { createHttpClient } from '../helpers/httpClient';
import { createTestFeed, STAND_IN_ENVIRONMENT } from '../helpers/imports';
import { createTestPurchaseOrder } from '../helpers/purchasing';
import { createTestCustomer, createTestOrder, createTestProduct } from '../helpers/records';
import { createReturnableOrder } from '../helpers/returns';
import { setUpTestCompany } from '../helpers/server';

export async function setUpMemoryApi() {
  const api = await startMemoryApi(TEST_PASSWORD);
  afterAll(api.close);
  const [manager, warehouse, driver, office] = await Promise.all(
    ['manager', 'warehouse', 'driver', 'office'].map((role) => signInClient(api, role)),
  );
  return { faults: api.faults, manager, warehouse, driver, office, anonymous: createHttpClient(api) };
}

/** Gives the real server the records that the in-memory API starts with. */
export async function setUpRealServer() {
  const company = await setUpTestCompany(STAND_IN_ENVIRONMENT);
  const mug = await createTestProduct(company, { name: 'Mug', onHand: 12 });
  const grinder = await createTestProduct(company, { name: 'Grinder', onHand: 6, reorderPoint: 5 });
  for (const [name, product, qty] of [
    ['Dev Patel', mug, 2],
    ['Eve Marsh', mug, 2],
    ['Finn Walsh', grinder, 1],
  ]) {
    const { id: customerId } = await createTestCustomer(company, { name });
    await createTestOrder(company, {
      status: 'labelled',
      boxCount: 2,
      customerId,
      lines: [{ productId: product.id, qty }],
    });
  }
  await createReturnableOrder(company);
  await createTestRoute(company);
  await createTestPurchaseOrder(company);

  const { marketplace, fetchOrders } = await createTestFeed(company);
  afterAll(marketplace.close);
  const feedOrders = ['#1', '#2', '#3'].map((name) => ({ name, lines: [{ sku: mug.sku }] }));
  marketplace.addOrders(feedOrders.slice(0, 1));
  await fetchOrders();
  marketplace.addOrders(feedOrders.slice(1));
  return company;
}
