import { expect, test } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, location } = company;
const store = await createTestStore(company);

const apron = await createTestProduct(company, { name: 'apron 100% linen', onHand: 2, reorderPoint: 5 });
const cafetiere = await createTestProduct(company, {
  name: 'Cafetière',
  barcode: '042563008123',
  reorderPoint: 5,
});
await createTestProduct(company, { name: 'Teapot', sku: 'POT-100', onHand: null });
const archivedProduct = await createTestProduct(company, { name: 'Whisk', onHand: 0 });
await manager.post(`/products/${archivedProduct.id}/archive`);
await manager.post('/stock/counts', {
  locationId: store.id,
  lines: [apron, cafetiere].map(({ id }) => ({ productId: id, qtyCounted: 1 })),
});

async function listNames(query: object) {
  const { items } = await manager.get(`/inventory?${new URLSearchParams(query)}`);
  return items.map((item) => item.name);
}

test.each([
  [{}, ['apron 100% linen', 'Cafetière', 'Teapot']],
  [{ isLowStock: true }, ['apron 100% linen', 'Cafetière']],
  [{ isLowStock: true, locationId: location.id }, ['apron 100% linen']],
  [{ isLowStock: false, locationId: location.id }, ['Cafetière', 'Teapot']],
  [{ isStocked: true, locationId: store.id }, ['apron 100% linen', 'Cafetière']],
  [{ isStocked: false }, ['Teapot']],
  [{ isStocked: false, isLowStock: true }, []],
  [{ isLowStock: true, locationId: store.id, search: 'cafe' }, ['Cafetière']],
  [{ isArchived: true }, ['Whisk']],
])('filters %# select the expected products', async (filters, expectedNames) => {
  expect(await listNames(filters)).toEqual(expectedNames);
});

test.each([
  ['CAFETIERE', ['Cafetière']],
  ['linen apr', ['apron 100% linen']],
  ['100%', ['apron 100% linen']],
  ['pot-1', ['Teapot']],
  ['0042563008123', ['Cafetière']],
  ['(01)00042563008123(10)LOT7', ['Cafetière']],
  ['whisk', []],
])('a search for %j finds %j', async (search, expectedNames) => {
  expect(await listNames({ search })).toEqual(expectedNames);
});

test('the low-stock count has each active product once', async () => {
  expect(await manager.get('/dashboard')).toMatchObject({ lowStockCount: 2 });
  expect(await manager.get(`/dashboard?locationId=${location.id}`)).toMatchObject({ lowStockCount: 1 });
});

test('quantities are summed over all locations, or are those of the queried one', async () => {
  expect((await manager.get('/inventory?search=cafe')).items).toMatchObject([
    { onHand: 101, available: 101, isLowStock: true, lowStockLocationIds: [store.id] },
  ]);
  expect((await manager.get(`/inventory?search=cafe&locationId=${location.id}`)).items).toMatchObject([
    { onHand: 100, isLowStock: false },
  ]);
});

test('the next page continues after the cursor', async () => {
  const { nextCursor } = await manager.get('/inventory?pageSize=2');
  expect(await listNames({ pageSize: 2, cursor: nextCursor })).toEqual(['Teapot']);
});

test('stock filters find their matches beyond the scanned products', async () => {
  await company.pool.query(`
    with inserted as (
      insert into products (sku, name, unit_price, reorder_point)
      select 'A' || n, 'A' || n, 1, 0 from generate_series(1, 70) as n returning id
    )
    insert into stock_levels (product_id, location_id, reorder_point)
    select inserted.id, locations.id, -1 from inserted, locations`);
  const vase = await createTestProduct(company, { name: 'Vase' });
  const unstockedAtStore = { pageSize: 2, isStocked: false, locationId: store.id };
  expect(await listNames({ pageSize: 2, isStocked: false })).toEqual(['Teapot']);
  expect(await listNames(unstockedAtStore)).toEqual(['Teapot', 'Vase']);
  expect(await listNames({ pageSize: 2, isLowStock: true, locationId: location.id })).toEqual([apron.name]);

  await manager.put(`/products/${vase.id}/locations/${store.id}`, { binCode: 'V-1' });
  expect(await listNames(unstockedAtStore)).toEqual(['Teapot']);
});

test('a product is unstocked at the locations before, between and after those that stock it', async () => {
  const stores = [];
  for (const name of ['First', 'Second', 'Third', 'Fourth'])
    stores.push(await createTestStore(company, name));
  await company.pool.query(`
    insert into stock_levels (product_id, location_id, reorder_point)
    select products.id, locations.id, -1 from products, locations where archived_at is null on conflict do nothing`);
  const urn = await createTestProduct(company, { name: 'Urn', locationId: stores[2].id });
  await manager.put(`/products/${urn.id}/locations/${stores[0].id}`, { binCode: 'U-1' });

  const listUnstockedNames = ({ id }, filters = {}) =>
    listNames({ pageSize: 1, isStocked: false, locationId: id, ...filters });
  expect(await Promise.all([location, ...stores].map((entry) => listUnstockedNames(entry)))).toEqual([
    ['Urn'],
    [],
    ['Urn'],
    [],
    ['Urn'],
  ]);
  expect(await listUnstockedNames(stores[0], { isArchived: true })).toEqual(['Whisk']);
  expect(await listUnstockedNames(await createTestStore(company, 'Fifth'), { search: 'vase' })).toEqual([
    'Vase',
  ]);
});
