import { attemptAsync, uniq } from 'es-toolkit';

import type { LabelsQuery } from '@/domain/dispatch/schemas';
import { isAwaitingOwnLabel } from '@/domain/orders/rules';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { allocateTrackingNos, failLabel, storeLabels } from '@/server/modules/orders/labels';
import { lockOrders } from '@/server/modules/orders/lockedOrders';
import { describeLabelFile } from '@/server/modules/printing/documentFile';

import { getPrintableOrders } from './labelQueries';

/** A roll of 4 × 6 in labels holds at most this many. */
const MAX_PAGE_COUNT = 1_000;

export async function renderLabels({ db, adapters }: ServerContext, query: LabelsQuery): Promise<FileReply> {
  const parts = uniq(query.parts);
  const orders = await getPrintableOrders(db, uniq(query.orderIds));
  const pageCount = orders.flatMap((order) =>
    parts.flatMap((part) => (part === 'box_marks' ? order.boxMarks : (order.trackingNo ?? []))),
  ).length;
  if (pageCount === 0) {
    throw new ProblemError({
      code: 'nothing_to_print',
      detail: `no order in orderIds has parts ${parts.join(', ')}`,
    });
  }
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ProblemError({
      code: 'too_many_pages',
      detail: `orderIds produce ${pageCount} pages; the maximum is ${MAX_PAGE_COUNT}`,
    });
  }
  const { format } = query;
  return {
    ...describeLabelFile(
      `labels-${orders.length === 1 ? orders[0]?.number : `${orders.length}-orders`}`,
      format,
    ),
    body: await adapters.workerPool.runTask('renderOrderLabels', { orders, parts, format }),
  };
}

/**
 * Stores the company's own labels once they have rendered, so that a `ready` label is known to be printable.
 * They render as one document, since embedding its fonts costs far more than a page.
 */
export async function createOwnLabels(context: ServerContext, orderIds: readonly string[]): Promise<void> {
  const trackingNos = await allocateTrackingNos(context.db, orderIds.length);
  const orders = (await getPrintableOrders(context.db, orderIds)).map((order, index) => ({
    ...order,
    trackingNo: trackingNos[index],
  }));
  const [error] = await attemptAsync<unknown, Error>(() =>
    context.adapters.workerPool.runTask('renderOrderLabels', { orders, parts: ['shipping_label'] }),
  );
  if (error && orderIds.length > 1) {
    // Only the order that caused the error may fail.
    for (const orderId of orderIds) await createOwnLabels(context, [orderId]);
    return;
  }
  if (error) context.logger.warn({ error, orderIds }, 'label rendering failed');

  await runTransaction(context, { actor: null }, async (tx) => {
    const labels = (await lockOrders(tx, orderIds)).flatMap((order) => {
      const trackingNo = trackingNos[orderIds.indexOf(order.id)];
      return trackingNo && isAwaitingOwnLabel(order) ? { order, trackingNo } : [];
    });
    if (!error) return storeLabels(tx, labels);
    for (const { order } of labels) {
      await failLabel(tx, order, `The label could not be created: ${error.message}`);
    }
  });
}
