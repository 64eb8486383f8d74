import { attemptAsync, uniq } from 'es-toolkit';

import type { LabelsQuery } from '@/domain/dispatch/schemas';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import {
  allocateTrackingNo,
  failLabel,
  isAwaitingOwnLabel,
  storeLabel,
} from '@/server/modules/orders/labels';
import { lockOrder } from '@/server/modules/orders/lockedOrders';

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
  return {
    fileName: `labels-${orders.length === 1 ? orders[0]?.number : `${orders.length}-orders`}.pdf`,
    body: await adapters.workerPool.runTask('renderOrderLabels', { orders, parts }),
  };
}

/** Stores the company's own label once it has rendered, so that a `ready` label is known to be printable. */
export async function createOwnLabel(context: ServerContext, orderId: string): Promise<void> {
  const trackingNo = await allocateTrackingNo(context.db);
  const orders = (await getPrintableOrders(context.db, [orderId])).map((order) => ({ ...order, trackingNo }));
  const [error] = await attemptAsync<unknown, Error>(() =>
    context.adapters.workerPool.runTask('renderOrderLabels', { orders, parts: ['shipping_label'] }),
  );
  if (error) context.logger.warn({ error, orderId }, 'label rendering failed');

  await runTransaction(context, { actor: null }, async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!isAwaitingOwnLabel(order)) return;
    if (error) await failLabel(tx, order, `The label could not be created: ${error.message}`);
    else await storeLabel(tx, order, { trackingNo });
  });
}
