import { compact, groupBy, sumBy } from 'es-toolkit';

import { sumQty } from '@/domain/common/quantities';
import type { PickItem, PickLine, PickListOrder } from '@/domain/picking/schemas';
import type { ServerContext } from '@/server/context';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { getPickList } from '@/server/modules/picking/queries';
import type { TableBlock } from '@/server/printing/documents/types';
import { formatDate, formatPrintTime } from '@/server/printing/formatting';

import { renderDocumentFile } from './documentFile';

function buildLineTable(lines: readonly PickLine[]): TableBlock {
  return {
    type: 'table',
    columns: [
      { header: 'Bin', weight: 2.2 },
      { header: 'Product', weight: 4.4 },
      { header: 'Totes', weight: 1.8 },
      { header: 'Quantity', weight: 1.3, align: 'right' },
      { header: 'Picked', weight: 0.9, align: 'right' },
    ],
    rows: lines.map(({ binCode, product, items }) => {
      const qtyPicked = sumBy(items, (item) => item.qtyPicked);
      const progress = compact([
        qtyPicked > 0 && `${qtyPicked} picked`,
        items.some((item) => item.shortAt) && 'Short',
      ]);
      return [
        binCode ? { text: binCode, isLarge: true } : 'No bin',
        { text: product.name, detail: product.sku },
        items.map(({ toteNumber, qty }) => `${qty} in tote ${toteNumber}`).join('\n'),
        { text: String(sumQty(items)), detail: progress.join('\n'), isLarge: true },
        { isChecked: items.every((item) => item.qtyPicked >= item.qty) },
      ];
    }),
  };
}

function buildToteTable(orders: readonly PickListOrder[], items: readonly PickItem[]): TableBlock {
  const itemsByOrderId = groupBy(items, (item) => item.orderId);
  return {
    type: 'table',
    heading: 'Totes',
    columns: [
      { header: 'Tote', weight: 0.9 },
      { header: 'Customer', weight: 5.7 },
      { header: 'Units', weight: 1.3, align: 'right' },
      { header: 'Order', weight: 2.7, align: 'center' },
    ],
    rows: orders.map(({ orderId, orderNumber, toteNumber, customerName, dueDate, isOnHold }) => [
      { text: String(toteNumber), isLarge: true },
      {
        text: customerName,
        detail: compact([dueDate && `Due ${formatDate(dueDate)}`, isOnHold && 'On hold']).join(' · '),
      },
      String(sumQty(itemsByOrderId[orderId] ?? [])),
      { barcode: orderNumber },
    ]),
  };
}

/** Omits the orders that were cancelled or removed from the list. */
export async function renderPickList(context: ServerContext, id: string): Promise<FileReply> {
  const [list, company] = await Promise.all([getPickList(context.db, id), getCompany(context.db)]);
  const orders = list.orders.filter(
    ({ releaseReason }) => releaseReason === null || releaseReason === 'packed',
  );
  const orderIds = new Set(orders.map((order) => order.orderId));
  const lines = list.lines
    .map((line) => ({
      ...line,
      items: line.items.filter(({ orderId, qty }) => qty > 0 && orderIds.has(orderId)),
    }))
    .filter((line) => line.items.length > 0);
  const items = lines.flatMap((line) => line.items);
  return renderDocumentFile(context, list.number, [
    {
      title: list.status === 'cancelled' ? 'Cancelled pick list' : 'Pick list',
      reference: list.number,
      barcode: list.number,
      companyName: company.name ?? list.locationName,
      footerNote: formatPrintTime(company),
      blocks: [
        {
          type: 'facts',
          columnCount: 4,
          facts: [
            { label: 'Location', value: list.locationName },
            { label: 'Picker', value: list.assigneeName },
            { label: 'Orders', value: String(orders.length) },
            { label: 'Units', value: String(sumQty(items)) },
          ],
        },
        ...(orders.length > 0 ? [buildLineTable(lines), buildToteTable(orders, items)] : []),
      ],
    },
  ]);
}
