import { delay } from 'es-toolkit';

import type { TestCompany } from './company';
import { createBinnedProduct, createTestStore } from './inventory';
import { getStockLevel } from './records';

let storeCount = 0;

/** Returns an instant that is strictly between the previous request and the next. */
export async function captureInstant() {
  await delay(2);
  const instant = new Date().toISOString();
  await delay(2);
  return instant;
}

/** Starts a stocktake at a new location that holds one product per item of `productFields`. */
export async function createTestStocktake(
  company: TestCompany,
  productFields: object[],
  fields: object = {},
) {
  const { manager } = company;
  const { id: locationId } = await createTestStore(company, `Store ${++storeCount}`);
  const products = [];
  for (const item of productFields)
    products.push(await createBinnedProduct(company, { locationId, ...item }));
  await captureInstant();
  const stocktake = await manager.post('/stocktakes', { locationId, ...fields });
  const path = `/stocktakes/${stocktake.id}`;
  return {
    stocktake,
    path,
    locationId,
    products,
    addCount: (client, product, qty: number, occurredAt?: string, options?: object) =>
      client.post(`${path}/counts`, { lines: [{ productId: product.id, qty, occurredAt }] }, options),
    decideLine: (product, decision: string) =>
      manager.post(`${path}/lines/${product.id}/decision`, { decision }),
    sellUnits: (product, qty: number, occurredAt?: string) =>
      manager.post('/stock/counter-sales', {
        locationId,
        occurredAt,
        lines: [{ productId: product.id, qty }],
      }),
    async postStocktake(uncountedAction = 'keep') {
      const { version } = await manager.post(`${path}/review`);
      return manager.post(`${path}/post`, { version, uncountedAction });
    },
    getBalances: () =>
      Promise.all(products.map(async ({ id }) => (await getStockLevel(company, id, locationId)).onHand)),
  };
}
