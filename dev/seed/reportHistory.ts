import dayjs from 'dayjs';
import { limitAsync, range } from 'es-toolkit';

import { addDays } from '@/domain/common/dates';
import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import type { FailReason } from '@/domain/deliveries/schemas';
import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { orderEndpoints } from '@/domain/orders/endpoints';
import type { Channel, Order } from '@/domain/orders/schemas';
import { returnEndpoints } from '@/domain/returns/endpoints';
import { SELECTABLE_RETURN_REASONS } from '@/domain/returns/reasons';

import { seedProducts } from './companyData';
import { SIGNATURE_PATH } from './deliveries';
import { createSeedOrder } from './orderFactory';
import { createSeedPurchaseOrder } from './purchasing';
import type { SeedContext } from './seedContext';

/** The history starts after the opening count, and its last delivery is before today. */
const FIRST_DAY_OFFSET = -29;
const DAILY_ORDER_COUNTS = [1, 2, 1, 2, 1, 0, 0, 2, 1, 3, 2, 1, 1, 0, 2, 3, 2, 2, 3, 1, 0, 3, 2, 4, 3, 3, 2];
const CHANNELS: Channel[] = ['web', 'marketplace', 'web', 'phone', 'web', 'marketplace', 'store'];
const LEAD_TIMES_HOURS = [2, 5.5, 3, 22, 6, 23, 1.5, 26, 7, 21, 4.5];
const FAIL_REASONS: (FailReason | null)[] = [
  null,
  'absent',
  null,
  null,
  null,
  null,
  'wrong_address',
  null,
  null,
  null,
];

const highStockSkus = seedProducts.filter(({ onHand }) => onHand > 50).map(({ fields }) => fields.sku);

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function visitCustomer(
  seed: SeedContext,
  order: Order,
  orderIndex: number,
  time: dayjs.Dayjs,
  failReason: FailReason | null,
): Promise<void> {
  const { callAs, users, locationIds } = seed;
  const username = orderIndex % 2 === 0 ? 'driver' : 'driver2';
  const { id } = await callAs('manager', deliveryEndpoints.createRoute, {
    body: {
      date: time.format('YYYY-MM-DD'),
      locationId: locationIds.warehouse,
      driverId: users[username].id,
      orderIds: [order.id],
    },
  });
  const { stops } = await callAs('manager', deliveryEndpoints.publishRoute, { params: { id } });
  const occurredAt = time.toISOString();
  for (const { id: stopId, lat, lng } of stops) {
    const params = { id: stopId };
    await callAs(username, deliveryEndpoints.checkInStop, {
      params,
      body: { lat, lng, accuracyM: 10, occurredAt },
    });
    if (failReason) {
      await callAs(username, deliveryEndpoints.failStop, {
        params,
        body: { reason: failReason, occurredAt },
      });
    } else {
      const body = { recipientName: 'Alex Morgan', svgPath: SIGNATURE_PATH, occurredAt };
      await callAs(username, deliveryEndpoints.signStop, { params, body });
    }
  }
}

async function returnItem(
  seed: SeedContext,
  order: Order,
  sku: string,
  returnIndex: number,
  time: dayjs.Dayjs,
): Promise<void> {
  const reason = pickCyclically(SELECTABLE_RETURN_REASONS, returnIndex);
  const condition = reason === 'Damaged in transit' ? 'damaged' : 'resellable';
  const occurredAt = time.toISOString();
  const { id } = await seed.callAs('warehouse', returnEndpoints.createReturn, {
    body: {
      orderId: order.id,
      reason,
      lines: [{ productId: seed.getProductId(sku), qty: 3 - (returnIndex % 3), condition }],
    },
  });
  await seed.context.pool.query('update returns set created_at = $2 where id = $1', [id, occurredAt]);
  await seed.callAs('warehouse', returnEndpoints.checkInReturn, {
    params: { id },
    body: { locationId: seed.locationIds.warehouse, occurredAt },
  });
}

/** The API cannot backdate an order's entry, reservation or packing. */
async function backdateOrder({ context }: SeedContext, order: Order, time: dayjs.Dayjs): Promise<void> {
  await context.pool.query(
    `with events as (update order_events set occurred_at = $2 where order_id = $1),
       reservations as (update stock_movements set occurred_at = $2 where source_id = $1)
     update orders set created_at = $2 where id = $1`,
    [order.id, time.toISOString()],
  );
}

async function createPastOrder(seed: SeedContext, date: string, orderIndex: number): Promise<void> {
  const isOwnDelivery = orderIndex % 3 === 0;
  const sku = pickCyclically(highStockSkus, Math.floor(orderIndex ** 1.5));
  const order = await createSeedOrder(
    seed,
    orderIndex,
    'labelled',
    { [sku]: 3 + (orderIndex % 4) * 2 },
    {
      channel: pickCyclically(CHANNELS, orderIndex),
      fulfillmentMethod: isOwnDelivery ? 'own_delivery' : 'carrier',
      dueDate: addDays(date, 1),
    },
  );
  const placedAt = dayjs(date).hour(9);
  await backdateOrder(seed, order, placedAt);

  const dispatchedAt = placedAt.add(pickCyclically(LEAD_TIMES_HOURS, orderIndex), 'hour');
  await seed.callAs('warehouse', dispatchEndpoints.confirmDispatch, {
    body: {
      orderId: order.id,
      boxMarks: order.boxes.map((box) => box.mark),
      trackingNo: order.shipment?.trackingNo ?? '',
      occurredAt: dispatchedAt.toISOString(),
    },
  });
  if (isOwnDelivery) {
    const failReason = pickCyclically(FAIL_REASONS, orderIndex / 3);
    await visitCustomer(seed, order, orderIndex, dispatchedAt.add(1, 'hour'), failReason);
    if (failReason) await visitCustomer(seed, order, orderIndex, dispatchedAt.add(25, 'hour'), null);
  } else {
    await seed.callAs('office', orderEndpoints.markOrderDelivered, { params: { id: order.id }, body: {} });
  }
  if (orderIndex % 7 === 2)
    await returnItem(seed, order, sku, Math.floor(orderIndex / 7), dispatchedAt.add(30, 'hour'));
}

/** Buys and sells `weeklyQty` for three weeks, which leaves the stock unchanged and its cover short. */
async function seedStockTurnover(
  seed: SeedContext,
  supplier: string,
  sku: string,
  weeklyQty: number,
): Promise<void> {
  await createSeedPurchaseOrder(seed, {
    supplier,
    dueInDays: -25,
    lines: [[sku, 3 * weeklyQty, 3 * weeklyQty]],
  });
  for (const dayCount of [20, 13, 6]) {
    await seed.callAs('warehouse', inventoryEndpoints.createCounterSale, {
      body: {
        locationId: seed.locationIds.warehouse,
        lines: [{ productId: seed.getProductId(sku), qty: weeklyQty }],
        occurredAt: dayjs().subtract(dayCount, 'day').toISOString(),
      },
    });
  }
}

/** Four weeks of delivered and returned orders, for the reports. */
export async function seedReportHistory(seed: SeedContext): Promise<void> {
  const startedAt = new Date();
  const dates = DAILY_ORDER_COUNTS.flatMap((orderCount, dayIndex) =>
    range(orderCount).map(() => addDays(seed.today, FIRST_DAY_OFFSET + dayIndex)),
  );
  await Promise.all(
    dates.map(limitAsync((date: string, orderIndex: number) => createPastOrder(seed, date, orderIndex), 4)),
  );
  await seedStockTurnover(seed, 'Mendip Roasters', 'COF-DEC-1K', 20);
  await seedStockTurnover(seed, 'Severn Tea Merchants', 'TEA-MAT-100', 4);
  await seed.context.pool.query('delete from notifications where created_at >= $1', [startedAt]);
}
