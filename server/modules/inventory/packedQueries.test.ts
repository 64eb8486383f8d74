import { expect, test } from 'vitest';

import { createTestStore } from '@/tests/helpers/inventory';
import { advanceOrder, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, manager, location } = company;

async function getPackedStock({ id } = location) {
  return (await warehouse.get(`/stock/packed?locationId=${id}`)).qtyByProductId;
}

test("a location's packed stock has the units of its packed and labelled orders only", async () => {
  const { id: productId } = await createTestProduct(company);
  const createOrder = (status, ...quantities) =>
    createTestOrder(company, {
      status,
      lines: quantities.map((qty, index) => ({ productId, qty, unitPrice: `${index + 1}.00` })),
    });
  await createOrder('confirmed', 16);
  expect(await getPackedStock()).toEqual({});

  const packedOrder = await createOrder('packed', 1, 2);
  const [labelledOrder, cancelledOrder] = [await createOrder('labelled', 4), await createOrder('packed', 8)];
  expect(await getPackedStock()).toEqual({ [productId]: 15 });
  expect(await getPackedStock(await createTestStore(company))).toEqual({});

  await advanceOrder(company, cancelledOrder, 'cancelled');
  await advanceOrder(company, labelledOrder, 'dispatched');
  expect(await getPackedStock()).toEqual({ [productId]: 3 });
  await manager.post(`/orders/${packedOrder.id}/unpack`);
  expect(await getPackedStock()).toEqual({});
});
