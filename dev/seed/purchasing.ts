import dayjs from 'dayjs';

import { addDays } from '@/domain/common/dates';
import { purchasingEndpoints } from '@/domain/purchasing/endpoints';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';

import type { SeedContext } from './seedContext';

interface SeedPurchaseOrder {
  supplier: string;
  dueInDays: number;
  lateDayCount?: number;
  note?: string;
  reference?: string;
  lines: [sku: string, qtyOrdered: number, qtyReceived?: number][];
}

async function receiveSeedLines(
  seed: SeedContext,
  order: PurchaseOrder,
  { lines, lateDayCount = 0 }: SeedPurchaseOrder,
): Promise<void> {
  const receiptLines = order.lines.flatMap(({ id }, lineIndex) => {
    const qty = lines[lineIndex]?.[2];
    return qty ? { poLineId: id, qty } : [];
  });
  if (receiptLines.length === 0) return;
  const occurredAt = dayjs(order.expectedDate).add(lateDayCount, 'day').hour(10).toISOString();
  await seed.callAs('warehouse', purchasingEndpoints.createReceipt, {
    body: { poId: order.id, locationId: order.locationId, lines: receiptLines, occurredAt },
  });
}

export async function createSeedPurchaseOrder(
  seed: SeedContext,
  definition: SeedPurchaseOrder,
): Promise<void> {
  const { dueInDays, lines, ...fields } = definition;
  const order = await seed.callAs('office', purchasingEndpoints.createPurchaseOrder, {
    body: {
      ...fields,
      locationId: seed.locationIds.warehouse,
      expectedDate: addDays(seed.today, dueInDays),
      lines: lines.map(([sku, qtyOrdered]) => ({ productId: seed.getProductId(sku), qtyOrdered })),
    },
  });
  await receiveSeedLines(seed, order, definition);
}

/** Punctual and late orders, and an overdue one that arrived short. */
export async function seedPurchasingHistory(seed: SeedContext): Promise<void> {
  await createSeedPurchaseOrder(seed, {
    supplier: 'Mendip Roasters',
    dueInDays: -22,
    lines: [['COF-HSE-1K', 60, 60]],
  });
  await createSeedPurchaseOrder(seed, {
    supplier: 'Mendip Roasters',
    dueInDays: -15,
    lateDayCount: 2,
    lines: [['COF-ETH-250', 24, 24]],
  });
  await createSeedPurchaseOrder(seed, {
    supplier: 'Brunel Catering Equipment',
    dueInDays: -9,
    lines: [
      ['JUG-MLK-600', 24, 24],
      ['FLT-CON-100', 120, 120],
    ],
  });
  await createSeedPurchaseOrder(seed, {
    supplier: 'Kiln & Clay',
    dueInDays: -3,
    reference: 'KC-20418',
    lines: [
      ['CUP-FLW-160', 72, 72],
      ['CUP-MUG-350', 48, 24],
      ['POT-TEA-900', 12],
    ],
  });
}

export async function seedExpectedDeliveries(seed: SeedContext): Promise<void> {
  await createSeedPurchaseOrder(seed, {
    supplier: 'Mendip Roasters',
    dueInDays: 0,
    note: 'Check the roast dates. Nothing older than two weeks.',
    lines: [
      ['COF-HSE-1K', 60],
      ['COF-ETH-250', 24],
      ['CHO-DRK-2K', 10],
    ],
  });
  await createSeedPurchaseOrder(seed, {
    supplier: 'Severn Tea Merchants',
    dueInDays: 4,
    lines: [
      ['TEA-BRK-100', 30],
      ['TEA-EGY-100', 20],
      ['SYR-VAN-1L', 36],
      ['MLK-OAT-6', 80],
    ],
  });
}
