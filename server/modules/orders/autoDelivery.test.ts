import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { advanceOrder, createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

const company = await setUpTestCompany();
const { manager, context, pool } = company;

async function createCarrierShipment(carrier, ageDays: number) {
  const { id } = await createTestOrder(company, { status: 'packed', fulfillmentMethod: 'carrier' });
  const order = await manager.post(`/orders/${id}/label`, {
    trackingNo: randomUUID(),
    carrierId: carrier.id,
  });
  await advanceOrder(company, order, 'dispatched');
  await pool.query(`update shipments set dispatched_at = now() - $2 * interval '1 day' where order_id = $1`, [
    id,
    ageDays,
  ]);
  return id;
}

test("an order is assumed delivered once, after its carrier's autoDeliverAfterDays", async () => {
  const carrier = await manager.post('/carriers', { name: 'Parcelforce', autoDeliverAfterDays: 3 });
  const manualCarrier = await manager.post('/carriers', { name: 'Pallet network' });
  const orderIds = [
    await createCarrierShipment(carrier, 3.1),
    await createCarrierShipment(carrier, 2.9),
    await createCarrierShipment(manualCarrier, 30),
  ];

  const job = context.jobHandlers.get('auto_deliver_orders');
  await Promise.all([job.run(context, {}), job.run(context, {})]);

  const orders = await Promise.all(orderIds.map((id) => manager.get(`/orders/${id}`)));
  expect(orders.map((order) => order.status)).toEqual(['delivered', 'dispatched', 'dispatched']);
  expect(orders[0].shipment).toMatchObject({
    status: 'delivered',
    isDeliveryAssumed: true,
    carrierName: 'Parcelforce',
  });
  expect(orders[0].events.filter((event) => event.type === 'deliver')).toMatchObject([{ actorName: null }]);
  expect((await manager.post(`/orders/${orderIds[1]}/deliver`)).shipment).toMatchObject({
    status: 'delivered',
    isDeliveryAssumed: false,
  });
});
