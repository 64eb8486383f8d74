import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestCustomer, createTestOrder, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { office, location } = company;

test('a second order with the same id is refused', async () => {
  const id = randomUUID();
  expect(await createTestOrder(company, { id })).toMatchObject({ id });
  await expect(createTestOrder(company, { id })).rejects.toMatchObject({
    status: 409,
    code: 'duplicate_value',
  });
});

test("line hints give availability and the customer's own last price, ignoring cancelled orders", async () => {
  const { id: customerId } = await createTestCustomer(company);
  const { id: productId } = await createTestProduct(company, { onHand: 10 });
  function createSale(unitPrice: string, fields = {}) {
    return createTestOrder(company, { lines: [{ productId, qty: 2, unitPrice }], ...fields });
  }
  async function getHint(extraQuery = '') {
    return (
      await office.get(`/order-line-hints?customerId=${customerId}&productIds=${productId}${extraQuery}`)
    ).items[0];
  }
  expect(await getHint()).toMatchObject({ listPrice: '12.50', lastSale: null });

  await createSale('11.00', { customerId });
  const lastOrder = await createSale('10.50', { customerId, status: 'confirmed' });
  await createSale('1.00', { customerId, status: 'cancelled' });
  await createSale('2.00');

  expect(await getHint()).toMatchObject({
    lastSale: { unitPrice: '10.50', orderedAt: lastOrder.createdAt },
    availability: [{ locationId: location.id, available: 8 }],
  });
  await office.post(`/orders/${lastOrder.id}/split`, {
    version: lastOrder.version,
    lines: [{ lineId: lastOrder.lines[0].id, qty: 1 }],
  });
  expect(await getHint(`&excludedOrderId=${lastOrder.id}`)).toMatchObject({
    lastSale: { unitPrice: '11.00' },
  });
});
