import { getBusinessDate } from '@/domain/company/businessDay';
import { sumLineCosts } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import type { ServerContext } from '@/server/context';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { getLocation } from '@/server/modules/locations/queries';
import { renderDocumentFile } from '@/server/modules/printing/documentFile';
import type { BusinessDocument, TableBlock } from '@/server/printing/documents/types';
import { formatDate } from '@/server/printing/formatting';

import { getPurchaseOrder } from './queries';

function createLineTable(order: PurchaseOrder, currency: string): TableBlock {
  const lines = order.lines.filter((line) => line.qtyOrdered > 0);
  const hasEveryCost = lines.every((line) => line.unitCost !== null);
  return {
    type: 'table',
    columns: [
      { header: 'Product', weight: 5 },
      { header: 'Quantity', weight: 1.5, align: 'right' },
      { header: `Unit cost (${currency})`, weight: 2, align: 'right' },
      { header: `Amount (${currency})`, weight: 2, align: 'right' },
    ],
    rows: lines.map((line) => [
      { text: line.name, detail: line.sku },
      String(line.qtyOrdered),
      line.unitCost ?? '',
      sumLineCosts([line]) ?? '',
    ]),
    totalRow: ['Total', String(order.qtyOrdered), '', hasEveryCost ? (order.totalCost ?? '') : ''],
  };
}

export async function renderPurchaseOrder(context: ServerContext, id: string): Promise<FileReply> {
  const { db } = context;
  const [order, company] = await Promise.all([getPurchaseOrder(db, id), getCompany(db)]);
  const location = await getLocation(db, order.locationId);
  const document: BusinessDocument = {
    title: 'Purchase order',
    reference: order.number,
    barcode: order.number,
    companyName: company.name ?? location.name,
    blocks: [
      {
        type: 'facts',
        facts: [
          { label: 'Supplier', value: order.supplier },
          { label: 'Deliver to', value: `${location.name}\n${location.address}` },
          { label: 'Deliver by', value: formatDate(order.expectedDate) },
          { label: 'Ordered on', value: formatDate(getBusinessDate(order.createdAt, company.timeZone)) },
          { label: 'Ordered by', value: order.createdByName },
          { label: 'Reference', value: order.reference },
          {
            label: 'Closed on',
            value: order.closedAt && formatDate(getBusinessDate(order.closedAt, company.timeZone)),
          },
        ],
      },
      createLineTable(order, company.currency),
      ...(order.note ? [{ type: 'paragraph', heading: 'Note', text: order.note } as const] : []),
    ],
    footerNote: `Please quote ${order.number} on your delivery note and invoice.`,
  };
  return renderDocumentFile(context, order.number, [document]);
}
