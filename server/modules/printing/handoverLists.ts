import { and, eq } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import type { HandoverQuery } from '@/domain/printing/schemas';
import type { ServerContext } from '@/server/context';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { ProblemError } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { getCompany, matchTimeRange } from '@/server/modules/company/queries';
import { carriers } from '@/server/modules/company/tables';
import { customers } from '@/server/modules/customers/tables';
import { recipientNameColumn } from '@/server/modules/dispatch/labelQueries';
import { boxMarksColumn, validShipmentCondition } from '@/server/modules/dispatch/queries';
import { getLocation } from '@/server/modules/locations/queries';
import { orders, shipments } from '@/server/modules/orders/tables';
import type { BusinessDocument, SignOffBlock, TableBlock } from '@/server/printing/documents/types';
import { formatDate, formatInlineAddress, formatPrintTime } from '@/server/printing/formatting';

import { renderDocumentFile } from './documentFile';

interface HandoverShipment {
  carrierId: string | null;
  carrierName: string | null;
  trackingNo: string;
  orderNumber: string;
  recipientName: string;
  address: string;
  boxMarks: string[];
}

const SIGN_OFF_BLOCK: SignOffBlock = {
  type: 'signOff',
  parties: [
    { heading: 'Handed over by', captions: ['Name', 'Signature', 'Date and time'] },
    { heading: 'Collected by', captions: ["Driver's name", 'Signature', 'Boxes received'] },
  ],
};

function listHandoverShipments(
  db: Database,
  { locationId, date, carrierId }: HandoverQuery,
): Promise<HandoverShipment[]> {
  return db
    .select({
      carrierId: shipments.carrierId,
      carrierName: carriers.name,
      trackingNo: shipments.trackingNo,
      orderNumber: orders.number,
      recipientName: recipientNameColumn,
      address: orders.shipAddress,
      boxMarks: boxMarksColumn,
    })
    .from(orders)
    .innerJoin(shipments, validShipmentCondition)
    .leftJoin(carriers, eq(carriers.id, shipments.carrierId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(
      and(
        eq(orders.fulfillmentMethod, 'carrier'),
        eq(orders.fulfillmentLocationId, locationId),
        matchTimeRange(shipments.dispatchedAt, date, date),
        matchFilter(shipments.carrierId, carrierId ?? undefined),
      ),
    )
    .orderBy(carriers.name, shipments.dispatchedAt, orders.number);
}

function buildShipmentTable(carrierShipments: readonly HandoverShipment[], boxCount: number): TableBlock {
  return {
    type: 'table',
    columns: [
      { header: 'No.', weight: 0.8 },
      { header: 'Tracking number', weight: 3.6 },
      { header: 'Recipient', weight: 4.6 },
      { header: 'Boxes', weight: 1, align: 'right' },
      { header: 'Loaded', weight: 1.1, align: 'right' },
    ],
    rows: carrierShipments.map((shipment, index) => [
      String(index + 1),
      { text: shipment.trackingNo, detail: shipment.orderNumber, isBold: true },
      { text: shipment.recipientName, detail: formatInlineAddress(shipment.address) },
      String(shipment.boxMarks.length),
      { isChecked: false },
    ]),
    totalRow: ['', 'Total', '', String(boxCount), ''],
  };
}

/** Renders one list per carrier, each with its own page numbers and signature lines. */
export async function renderHandoverLists(context: ServerContext, query: HandoverQuery): Promise<FileReply> {
  const { db } = context;
  const { locationId, date, carrierId } = query;
  const [dayShipments, location, company] = await Promise.all([
    listHandoverShipments(db, query),
    getLocation(db, locationId),
    getCompany(db),
  ]);
  if (dayShipments.length === 0) {
    throw new ProblemError({
      code: 'no_carrier_shipments',
      detail: `no carrier shipment matches locationId ${locationId}, date ${date} and carrierId ${carrierId ?? '(any)'}`,
    });
  }
  const shipmentGroups = Object.values(groupBy(dayShipments, (shipment) => shipment.carrierId ?? ''));
  const documents = shipmentGroups.map((carrierShipments): BusinessDocument => {
    const boxCount = sumBy(carrierShipments, ({ boxMarks }) => boxMarks.length);
    return {
      title: 'Handover list',
      reference: `${carrierShipments[0]?.carrierName ?? 'Other carriers'} · ${formatDate(date)}`,
      companyName: company.name ?? location.name,
      footerNote: formatPrintTime(company),
      blocks: [
        {
          type: 'facts',
          facts: [
            { label: 'Collected from', value: `${location.name}\n${location.address}` },
            { label: 'Shipments', value: String(carrierShipments.length) },
            { label: 'Boxes', value: String(boxCount) },
          ],
        },
        buildShipmentTable(carrierShipments, boxCount),
        SIGN_OFF_BLOCK,
      ],
    };
  });
  return renderDocumentFile(context, `handover-${date}`, documents);
}
