import { z } from 'zod';

import { convertZodError, type SourceOrder, type SourceSkipReason } from '@/domain/imports/sourceOrder';
import { OutboundError } from '@/server/integrations/outbound/errors';

import { convertOrder } from './convertOrder';
import { listPages, listResources, type Resource } from './paging';
import type { Query, RestApi } from './restApi';
import { orderItemsSchema, orderSchema, orderStateSchema, refundsSchema } from './schemas';

/**
 * Covers slow transactions and clock drift in the shop, and one more hour: WordPress parses even a UTC
 * bound in the shop's time zone, which advances a time that falls in a daylight saving gap.
 */
const CURSOR_OVERLAP_MS = 70 * 60_000;

const SKIP_REASONS_BY_STATUS = new Map<string, SourceSkipReason>([
  ['pending', 'unpaid'],
  ['on-hold', 'unpaid'],
  ['failed', 'unpaid'],
  ['checkout-draft', 'unpaid'],
  ['completed', 'shipped'],
  ['cancelled', 'cancelled'],
  ['refunded', 'cancelled'],
  ['trash', 'cancelled'],
]);

export interface OrderBatch {
  orders: Iterable<SourceOrder>;
  /** Set on the last batch of a complete run. Store it only after every batch is imported. */
  nextCursor: string | null;
}

export interface OnHoldLine {
  sourceId: string;
  /** The id of the variation, or else of the product. */
  itemId: number;
  qty: number;
}

async function readOrder(api: RestApi, resource: Resource): Promise<SourceOrder> {
  const parseOptions = { reportInput: true };
  const identity = { sourceId: String(resource.id), sourceNumber: String(resource.id) };
  try {
    const { number, status } = orderStateSchema.parse(resource, parseOptions);
    identity.sourceNumber = number;
    if (status !== 'processing') {
      return {
        outcome: 'skip',
        ...identity,
        skipReason: SKIP_REASONS_BY_STATUS.get(status) ?? 'nothing_to_ship',
      };
    }
    const order = orderSchema.parse(resource, parseOptions);
    // The order lists its refunds without their lines.
    const refunds = order.refunds.length > 0 ? await listResources(api, `/orders/${order.id}/refunds`) : [];
    return convertOrder(order, refundsSchema.parse(refunds, parseOptions));
  } catch (error) {
    if (error instanceof z.ZodError)
      return { outcome: 'error', ...identity, problem: convertZodError(error) };
    if (!(error instanceof OutboundError)) throw error;
    return {
      outcome: 'error',
      ...identity,
      problem: { code: 'refunds_unavailable', row: null, column: null, value: null },
    };
  }
}

function getOrderFilters(cursor: string | null): Query[] {
  if (cursor === null) return [{ status: 'processing' }];
  // No `Z`: before WooCommerce 11.3, a bound with an offset is shifted by the shop's time zone.
  const modifiedAfter = new Date(Date.parse(cursor) - CURSOR_OVERLAP_MS).toISOString().slice(0, 19);
  // `any` excludes trashed orders.
  return ['any', 'trash'].map((status) => ({ status, modified_after: modifiedAfter, dates_are_gmt: 'true' }));
}

/**
 * Yields the orders that changed since `cursor`, or all orders waiting to ship when it is null.
 * Consecutive runs overlap, so the caller must recognise repeated orders by `sourceId`.
 */
export async function* listOrders(api: RestApi, cursor: string | null): AsyncGenerator<OrderBatch> {
  // The cursor is the run's start on the shop's clock, so the next run sees what changes during this one.
  let startedAtMs: number | null = null;
  let isComplete = true;
  for (const filter of getOrderFilters(cursor)) {
    for await (const { resources, replyDate = '' } of listPages(api, '/orders', filter)) {
      startedAtMs ??= Date.parse(replyDate) || Date.now();
      const orders: SourceOrder[] = [];
      for (const resource of resources) orders.push(await readOrder(api, resource));
      isComplete &&= !orders.some(
        (order) => order.outcome === 'error' && order.problem.code === 'refunds_unavailable',
      );
      if (orders.length > 0) yield { orders, nextCursor: null };
    }
  }
  if (isComplete && startedAtMs !== null)
    yield { orders: [], nextCursor: new Date(startedAtMs).toISOString() };
}

/** `on-hold` is the one unpaid status in which the shop has deducted an order's units from its stock. */
export async function listOnHoldLines(api: RestApi): Promise<OnHoldLine[]> {
  const resources = await listResources(api, '/orders', { status: 'on-hold' });
  const { data: orders } = z.array(orderItemsSchema).safeParse(resources);
  if (!orders) throw api.createReplyError();
  return orders.flatMap(({ id, line_items }) =>
    line_items.map((line) => ({
      sourceId: String(id),
      itemId: line.variation_id || line.product_id,
      qty: line.quantity,
    })),
  );
}
