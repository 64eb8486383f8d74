import { eq, sql } from 'drizzle-orm';
import { compact, keyBy, sumBy, uniq } from 'es-toolkit';

import { sumQty } from '@/domain/common/quantities';
import { getBusinessDate } from '@/domain/company/businessDay';
import type { Company } from '@/domain/company/schemas';
import { type ContentLine, getBoxContents, getOrderedItems } from '@/domain/orders/boxContents';
import type { BoxItem, OrderLine } from '@/domain/orders/schemas';
import { hasPackingSlip } from '@/domain/printing/rules';
import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { ProblemError, requireRecord } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { carriers } from '@/server/modules/company/tables';
import { customers } from '@/server/modules/customers/tables';
import { recipientNameColumn } from '@/server/modules/dispatch/labelQueries';
import { validShipmentCondition } from '@/server/modules/dispatch/queries';
import { locations } from '@/server/modules/locations/tables';
import { orders, shipments } from '@/server/modules/orders/tables';
import type { BusinessDocument, TableBlock } from '@/server/printing/documents/types';
import { formatDate } from '@/server/printing/formatting';

import { renderDocumentFile } from './documentFile';

/** Bounds the time and memory of one request, at about 500 pages. */
const MAX_TOTAL_LINE_COUNT = 10_000;

interface SlipSource {
  order: typeof orders.$inferSelect;
  recipientName: string;
  location: { name: string; address: string };
  carrierName: string | null;
  trackingNo: string | null;
  lines: Pick<OrderLine, 'productId' | 'sku' | 'name' | 'qty'>[];
  boxes: { mark: string; items: BoxItem[] }[];
  hasOtherParts: boolean;
}

/** Returns the orders in the sequence of `orderIds`. */
async function getSlipSources(db: Database, orderIds: readonly string[]): Promise<SlipSource[]> {
  const rows = await db
    .select({
      order: orders,
      recipientName: recipientNameColumn,
      location: { name: locations.name, address: locations.address },
      carrierName: carriers.name,
      trackingNo: shipments.trackingNo,
      lines: sql<SlipSource['lines']>`to_json(array(
        select json_build_object('productId', product_id, 'sku', sku, 'name', products.name, 'qty', qty)
        from order_lines join products on products.id = product_id where order_id = orders.id order by seq))`,
      boxes: sql<SlipSource['boxes']>`to_json(array(
        select json_build_object('mark', mark, 'items', array(
          select json_build_object('productId', product_id, 'qty', qty) from box_items where box_id = boxes.id))
        from boxes where order_id = orders.id and voided_at is null order by seq))`,
      hasOtherParts: sql<boolean>`exists (
        select from orders part
        where (part.id = orders.root_order_id or part.root_order_id = coalesce(orders.root_order_id, orders.id))
          and part.id <> orders.id and part.status <> 'cancelled')`,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(locations, eq(locations.id, orders.fulfillmentLocationId))
    .leftJoin(shipments, validShipmentCondition)
    .leftJoin(carriers, eq(carriers.id, shipments.carrierId))
    .where(matchAny(orders.id, orderIds));
  const rowsByOrderId = keyBy(rows, (row) => row.order.id);
  return orderIds.map((id) => requireRecord(rowsByOrderId[id], 'order', id));
}

function buildItemTable(heading: string, items: readonly ContentLine[]): TableBlock {
  return {
    type: 'table',
    heading,
    columns: [
      { header: 'Item', weight: 6 },
      { header: 'SKU', weight: 3 },
      { header: 'Quantity', weight: 1.3, align: 'right' },
    ],
    rows: items.map(({ name, sku, qty }) => [name, sku, { text: String(qty), isBold: true }]),
    totalRow: items.length > 1 ? ['Total', '', String(sumQty(items))] : undefined,
  };
}

function buildItemTables(source: SlipSource): TableBlock[] {
  const { boxes, lines } = source;
  const boxContents = getBoxContents(source);
  if (boxContents.flat().length === 0)
    return [
      buildItemTable(boxes.length > 0 ? `Items in ${boxes.length} boxes` : 'Items', getOrderedItems(lines)),
    ];
  return boxContents.map((items, index) =>
    buildItemTable(`Box ${index + 1} of ${boxes.length} · ${boxes[index]?.mark}`, items),
  );
}

/** The customer reads this document, so it has neither prices nor the order's internal note. */
function buildPackingSlip(source: SlipSource, company: Company): BusinessDocument {
  const { order, recipientName, location } = source;
  return {
    title: 'Packing slip',
    reference: order.number,
    barcode: order.number,
    companyName: company.name ?? location.name,
    blocks: compact([
      {
        type: 'facts',
        facts: [
          order.fulfillmentMethod === 'pickup'
            ? { label: 'For collection by', value: recipientName }
            : { label: 'Deliver to', value: `${recipientName}\n${order.shipAddress}` },
          { label: 'From', value: `${location.name}\n${location.address}` },
          { label: 'Ordered on', value: formatDate(getBusinessDate(order.createdAt, company.timeZone)) },
          { label: 'Your order', value: order.sourceNumber },
          { label: 'Your reference', value: order.customerReference },
          { label: 'Tracking number', value: compact([source.trackingNo, source.carrierName]).join('\n') },
        ],
      },
      ...buildItemTables(source),
      source.hasOtherParts && {
        type: 'paragraph',
        text: 'This is part of your order. The other items are packed separately.',
      },
    ]),
  };
}

export async function renderPackingSlips(
  context: ServerContext,
  orderIds: readonly string[],
): Promise<FileReply> {
  const [sources, company] = await Promise.all([
    getSlipSources(context.db, uniq(orderIds)),
    getCompany(context.db),
  ]);
  const ineligibleOrder = sources.find(({ order }) => !hasPackingSlip(order))?.order;
  if (ineligibleOrder) {
    const { number, status, isBackordered } = ineligibleOrder;
    throw new ProblemError({
      code: 'no_packing_slip',
      detail: `order ${number} has status ${status} and isBackordered ${isBackordered}`,
      data: { orderNumber: number },
    });
  }
  const lineCount = sumBy(sources, ({ lines }) => lines.length);
  if (lineCount > MAX_TOTAL_LINE_COUNT) {
    throw new ProblemError({
      code: 'too_many_pages',
      detail: `orderIds have ${lineCount} lines; the maximum is ${MAX_TOTAL_LINE_COUNT}`,
    });
  }
  return renderDocumentFile(
    context,
    sources.length === 1
      ? `packing-slip-${sources[0]?.order.number}`
      : `packing-slips-${sources.length}-orders`,
    sources.map((source) => buildPackingSlip(source, company)),
  );
}
