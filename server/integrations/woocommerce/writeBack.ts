import { escapeText } from 'entities';
import { chunk, groupBy } from 'es-toolkit';
import { z } from 'zod';

import { PAGE_SIZE } from './paging';
import type { ShopProductKey } from './products';
import type { RestApi } from './restApi';
import { batchReplySchema, noteSchema, orderStateSchema } from './schemas';

export interface Tracking {
  trackingNo: string;
  carrierName: string | null;
}

export interface StockUpdate extends ShopProductKey {
  qty: number;
}

export interface StockUpdateResult {
  updatedCount: number;
  /** `errorCode` is WooCommerce's, such as `woocommerce_rest_product_invalid_id` for a deleted product. */
  failures: (StockUpdate & { errorCode: string | null })[];
}

function getOrderPath(sourceId: string): string {
  return `/orders/${encodeURIComponent(sourceId)}`;
}

/**
 * Completes an order that is `processing`, and returns the status that the order then has.
 * Any other status is kept: completing would revive a cancelled order, or record an unpaid one as paid.
 */
export async function completeOrder(api: RestApi, sourceId: string): Promise<string> {
  const path = getOrderPath(sourceId);
  const { data: order } = await api.sendRequest({ path }, orderStateSchema);
  if (order.status !== 'processing') return order.status;
  const { data } = await api.sendRequest(
    { method: 'PUT', path, body: { status: 'completed' } },
    orderStateSchema,
  );
  return data.status;
}

/**
 * Adds a customer note with the tracking number unless the order has one, and reports whether it did.
 * A retry is safe; concurrent calls for one order are not, because the API has no conditional write.
 */
export async function addTrackingNote(
  api: RestApi,
  sourceId: string,
  { trackingNo, carrierName }: Tracking,
): Promise<boolean> {
  const path = `${getOrderPath(sourceId)}/notes`;
  const trackingText = `Tracking number: ${trackingNo.trim()}`;
  const { data: notes } = await api.sendRequest({ path }, z.array(noteSchema));
  if (notes.some(({ note }) => note?.endsWith(trackingText))) return false;

  const note = escapeText(
    `Your order is on its way${carrierName ? ` with ${carrierName}` : ''}. ${trackingText}`,
  );
  await api.sendRequest({ method: 'POST', path, body: { note, customer_note: true } }, noteSchema);
  return true;
}

/** Sets absolute stock quantities, so a retry is safe. A product that the shop rejects does not stop the rest. */
export async function updateStock(api: RestApi, updates: readonly StockUpdate[]): Promise<StockUpdateResult> {
  const updatesByPath = groupBy(updates, ({ productId, variationId }): string =>
    variationId === null ? '/products/batch' : `/products/${productId}/variations/batch`,
  );
  const failures: StockUpdateResult['failures'] = [];
  for (const [path, pathUpdates] of Object.entries(updatesByPath)) {
    for (const batch of chunk(pathUpdates, PAGE_SIZE)) {
      const update = batch.map((item) => ({
        id: item.variationId ?? item.productId,
        manage_stock: true,
        stock_quantity: item.qty,
      }));
      const { data } = await api.sendRequest({ method: 'POST', path, body: { update } }, batchReplySchema);
      for (const item of batch) {
        const result = data.update.find(({ id }) => id === (item.variationId ?? item.productId));
        if (!result || result.error) failures.push({ ...item, errorCode: result?.error?.code ?? null });
      }
    }
  }
  return { updatedCount: updates.length - failures.length, failures };
}
