import { expect, test } from 'vitest';

import { subtractHours } from '@/tests/helpers/inventory';
import { createTestOrder, createTestProduct, getStockLevel } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { warehouse, office, location, pool } = company;

function postCount(productId: string, qtyCounted: number, occurredAt?: string) {
  return warehouse.post('/stock/counts', {
    locationId: location.id,
    occurredAt,
    lines: [{ productId, qtyCounted }],
  });
}

function postAdjustment(productId: string, onHandDelta: number, occurredAt?: string) {
  return warehouse.post('/stock/adjustments', {
    locationId: location.id,
    occurredAt,
    direction: onHandDelta > 0 ? 'add' : 'remove',
    reason: 'Correction',
    lines: [{ productId, qty: Math.abs(onHandDelta) }],
  });
}

async function createProductCountedYesterday(onHand: number) {
  const { id } = await createTestProduct(company, { onHand: null });
  await postCount(id, onHand, subtractHours(24));
  return id;
}

async function listOpenIncidentTypes(productId: string) {
  const { rows } = await pool.query(
    `select type from incidents where content->>'productId' = $1 and closed_at is null`,
    [productId],
  );
  return rows.map((row) => row.type);
}

test('offline scenario 13: a count that arrives late keeps the movements that occurred after it', async () => {
  const productId = await createProductCountedYesterday(12);
  await postAdjustment(productId, -2, subtractHours(1));
  const count = await postCount(productId, 10, subtractHours(1.5));
  expect(count.lines).toMatchObject([{ qtyCounted: 10, onHandDelta: -2 }]);
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 8 });
});

test('a movement that arrives after a count which includes it is not counted twice', async () => {
  const productId = await createProductCountedYesterday(12);
  await postCount(productId, 17, subtractHours(1));
  await postAdjustment(productId, 5, subtractHours(3));
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 17 });
  expect(await listOpenIncidentTypes(productId)).toEqual([]);
});

test('the later of two counts wins, whichever arrives last', async () => {
  const productId = await createProductCountedYesterday(12);
  await postCount(productId, 12, subtractHours(1));
  await postCount(productId, 3, subtractHours(5));
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 12 });
});

test('a movement between two counts is not added to the later one, also when the earlier arrived last', async () => {
  const productId = await createProductCountedYesterday(12);
  await postCount(productId, 17, subtractHours(1));
  await postCount(productId, 12, subtractHours(5));
  await postAdjustment(productId, 5, subtractHours(3));
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: 17 });
});

test('a late movement within an hour of a count requests a recount, which only a newer count closes', async () => {
  const productId = await createProductCountedYesterday(12);
  await postCount(productId, 17, subtractHours(1));
  await postAdjustment(productId, 5, subtractHours(1.5));
  await postCount(productId, 12, subtractHours(6));
  expect(await listOpenIncidentTypes(productId)).toEqual(['recount_required']);
  await postCount(productId, 17);
  expect(await listOpenIncidentTypes(productId)).toEqual([]);
});

test('negative stock is recorded, with one incident until it recovers', async () => {
  const productId = await createProductCountedYesterday(1);
  await postAdjustment(productId, -2);
  await postAdjustment(productId, -1);
  expect(await getStockLevel(company, productId)).toMatchObject({ onHand: -2 });
  expect(await listOpenIncidentTypes(productId)).toEqual(['negative_stock']);
  await postAdjustment(productId, 2);
  expect(await listOpenIncidentTypes(productId)).toEqual([]);
});

test('a reservation makes stock low at the reorder point, and its release recovers it', async () => {
  const { id: productId } = await createTestProduct(company, { onHand: 6, reorderPoint: 5 });
  const order = await createTestOrder(company, { status: 'confirmed', lines: [{ productId, qty: 1 }] });
  expect(await getStockLevel(company, productId)).toMatchObject({ available: 5, isLowStock: true });
  await office.post(`/orders/${order.id}/cancel`, { reason: 'Customer request' });
  expect(await getStockLevel(company, productId)).toMatchObject({ available: 6, isLowStock: false });
});
