import { expect, onTestFinished, test } from 'vitest';

import { createTestShop, STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { listOpenIncidentsByKey } from '@/tests/helpers/incidents';
import { advanceOrder, createTestOrder, createTestProduct, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { getConnectionRow } from './connectionQueries';
import { writeBackOrders } from './orderWriteBack';

const company = await setUpTestCompany(STAND_IN_ENVIRONMENT);
const { manager, pool, context } = company;

/** Creates a shop with one imported order of 2 units. */
async function createShopWithOrder() {
  const testShop = await createTestShop(company);
  const { shop, connection } = testShop;
  onTestFinished(() => testShop.updateConnection({ isPaused: true }).then(shop.close));
  const product = await createTestProduct(company, { onHand: 20 });
  const shopOrder = shop.addOrder({ lines: [{ sku: product.sku, qty: 2 }] });
  await testShop.fetchOrders();
  const connectionRow = await getConnectionRow(context.db, connection.id);
  const order = await testShop.getOrder(shopOrder.id);
  return {
    ...testShop,
    product,
    shopOrder,
    order,
    runWriteBack: () => writeBackOrders(context, connectionRow),
  };
}

test('nothing is sent until write-back is enabled, and the preview lists what will be', async () => {
  const { shop, path, product, shopOrder, order, updateConnection } = await createShopWithOrder();
  const shopProduct = shop.addProduct({ name: 'Mug', sku: product.sku, stockQty: 7 });
  const { shipment } = await advanceOrder(company, order, 'dispatched');
  const jobHandler = context.jobHandlers.get('write_back_orders');

  await jobHandler.run(context, {});
  expect(await manager.post(`${path}/write-back-preview`)).toMatchObject({
    orders: [{ isComplete: true, trackings: [{ trackingNo: shipment.trackingNo }] }],
    stockChanges: [{ sku: product.sku, shopQty: 7, qty: 18 }],
  });
  expect([shopOrder.status, shopOrder.notes, shopProduct.stockQty]).toEqual(['processing', [], 7]);

  expect(await updateConnection({ isWriteBackEnabled: true })).toMatchObject({ intervalMinutes: 15 });
  await jobHandler.run(context, {});
  await waitUntil(() => shopOrder.status === 'completed');
  expect(shopOrder.notes).toMatchObject([{ note: expect.stringContaining(shipment.trackingNo) }]);
});

test('a split order gets one note per part, even from concurrent jobs, and is completed after its last part', async () => {
  const { shopOrder, order, runWriteBack } = await createShopWithOrder();
  await manager.post(`/orders/${order.id}/split`, {
    version: order.version,
    lines: [{ lineId: order.lines[0].id, qty: 1 }],
  });
  const { rows } = await pool.query('select id, status from orders where root_order_id = $1', [order.id]);

  await advanceOrder(company, order, 'dispatched');
  await Promise.all([runWriteBack(), runWriteBack(), runWriteBack()]);
  expect([shopOrder.status, shopOrder.notes.length]).toEqual(['processing', 1]);

  await advanceOrder(company, rows[0], 'dispatched');
  await runWriteBack();
  expect([shopOrder.status, shopOrder.notes.length]).toEqual(['completed', 2]);
});

test('a lost reply is retried after a delay, and the note is not posted twice', async () => {
  const { shop, connection, shopOrder, order, runWriteBack } = await createShopWithOrder();
  await advanceOrder(company, order, 'dispatched');
  shop.setFault({ kind: 'lost_reply', requestPattern: /^POST .*notes/, failureCount: 1 });
  await runWriteBack();
  await runWriteBack();
  expect(shopOrder.status).toBe('processing');
  expect(await listOpenIncidentsByKey(company, connection.id)).toHaveLength(1);

  await pool.query(`update source_orders set write_back_due_at = write_back_due_at - interval '61 seconds'`);
  await runWriteBack();
  expect([shopOrder.status, shopOrder.notes.length]).toEqual(['completed', 1]);
  expect(await listOpenIncidentsByKey(company, connection.id)).toEqual([]);
});

test('the stock sent is available less the lines of new orders, in packs, and only for stocked products', async () => {
  const { shop, connection, product, updateConnection, fetchOrders } = await createShopWithOrder();
  const unstocked = await createTestProduct(company, { onHand: null });
  await createTestOrder(company, { status: 'confirmed', lines: [{ productId: product.id, qty: 3 }] });
  const mapping = {
    connectionId: connection.id,
    sourceSku: 'PACK',
    sourceTitle: 'Pack',
    productId: product.id,
    quantityMultiplier: 4,
  };
  await manager.post('/sku-mappings', { mappings: [mapping] });
  const items = [product.sku, 'PACK', unstocked.sku, 'UNKNOWN'].map((sku) =>
    shop.addProduct({ name: sku, sku, stockQty: 99 }),
  );
  shop.addOrder({ lines: [{ sku: product.sku, qty: 1 }] });

  await updateConnection({ isWriteBackEnabled: true });
  await fetchOrders();
  await waitUntil(() => items[0].stockQty !== 99);
  expect(items.map((item) => item.stockQty)).toEqual([14, 3, 99, 99]);
});

test('the units of an order on hold stay off sale, and count once when it was imported earlier', async () => {
  const { shop, path, product, shopOrder, fetchOrders } = await createShopWithOrder();
  shop.addProduct({ name: 'Mug', variations: [{ option: 'Blue', sku: product.sku, stockQty: 99 }] });
  const onHoldOrder = shop.addOrder({ status: 'on-hold', lines: [{ sku: product.sku, qty: 5 }] });
  shop.addOrder({ status: 'pending', lines: [{ sku: product.sku, qty: 1 }] });
  shop.updateOrder(shopOrder.id, { status: 'on-hold' });
  const previewQty = async () => (await manager.post(`${path}/write-back-preview`)).stockChanges[0].qty;
  expect(await previewQty()).toBe(13);

  shop.updateOrder(onHoldOrder.id, { status: 'processing' });
  await fetchOrders();
  expect(await previewQty()).toBe(13);
});

test('a job sends nothing for an order that was restocked after the job listed it', async () => {
  const { shopOrder, order, runWriteBack } = await createShopWithOrder();
  const { boxes } = await advanceOrder(company, order, 'dispatched');
  const lockClient = await pool.connect();
  onTestFinished(() => lockClient.release(true));
  await lockClient.query('begin; select from source_orders for update');
  const writeBack = runWriteBack();
  const blockedQuery = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
  await waitUntil(async () => (await pool.query(blockedQuery, [lockClient.processID])).rowCount);

  await manager.post(`/orders/${order.id}/restock`, { boxMarks: boxes.map((box) => box.mark) });
  await lockClient.query('rollback');
  await writeBack;
  expect([shopOrder.status, shopOrder.notes]).toEqual(['processing', []]);
});
