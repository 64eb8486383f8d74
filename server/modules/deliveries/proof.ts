import { compact } from 'es-toolkit';

import type { Company } from '@/domain/company/schemas';
import { checkInFlagLabels } from '@/domain/deliveries/labels';
import { getRefusedQty } from '@/domain/deliveries/rules';
import type { StopDetail } from '@/domain/deliveries/schemas';
import { parseSignature } from '@/domain/deliveries/signature';
import type { ServerContext } from '@/server/context';
import { requireRecord } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { renderDocumentFile } from '@/server/modules/printing/documentFile';
import type {
  BusinessDocument,
  DocumentBlock,
  FactsBlock,
  TableBlock,
} from '@/server/printing/documents/types';
import { formatDateTime } from '@/server/printing/formatting';

import { findDeliveryPhoto, listOrderStops } from './stopQueries';

function buildItemsBlock({ order, refusedLines }: StopDetail): TableBlock {
  return {
    type: 'table',
    heading: 'Items',
    columns: [
      { header: 'Item', weight: 5 },
      ...['Sent', 'Refused', 'Accepted'].map((header) => ({ header, weight: 1, align: 'right' as const })),
    ],
    rows: order.lines.map(({ productId, name, sku, qty }) => {
      const qtyRefused = getRefusedQty(refusedLines, productId);
      return [{ text: name, detail: sku }, ...[qty, qtyRefused, qty - qtyRefused].map(String)];
    }),
  };
}

function buildCheckInBlock(stop: StopDetail, company: Company): FactsBlock {
  const { checkInLat, checkInLng, checkInAccuracyM, distanceM, flag } = stop;
  return {
    type: 'facts',
    heading: 'Check-in',
    facts: [
      { label: 'Arrived', value: formatDateTime(stop.checkInAt, company) },
      { label: 'Position', value: compact([checkInLat?.toFixed(5), checkInLng?.toFixed(5)]).join(', ') },
      { label: 'Distance from the address', value: distanceM === null ? null : `${distanceM} m` },
      { label: 'GPS accuracy', value: checkInAccuracyM === null ? null : `${checkInAccuracyM} m` },
      { label: 'Flagged', value: flag && checkInFlagLabels[flag] },
      { label: 'Note', value: stop.note },
    ],
  };
}

function buildProofDocument(
  stop: StopDetail,
  company: Company,
  photo: Uint8Array | undefined,
): BusinessDocument {
  const { order, signature, isClosedByManager } = stop;
  const deliveredAt = formatDateTime(stop.closedAt, company);
  const blocks: (DocumentBlock | undefined)[] = [
    {
      type: 'facts',
      facts: [
        { label: 'Customer', value: order.customerName },
        { label: 'Address', value: order.address },
        { label: 'Delivered', value: deliveredAt },
        { label: 'Driver', value: stop.driverName },
        { label: 'Completed by', value: isClosedByManager ? `${stop.closedByName} (manager)` : null },
        { label: 'Boxes', value: order.boxMarks.join(', ') },
      ],
    },
    buildItemsBlock(stop),
    buildCheckInBlock(stop, company),
    {
      type: 'signature',
      heading: 'Received by',
      caption: `${stop.recipientName}, ${deliveredAt}`,
      drawing: (signature && parseSignature(signature.svgPath)) ?? undefined,
    },
    photo && { type: 'image', heading: 'Photo', bytes: photo },
  ];
  return {
    title: 'Proof of delivery',
    reference: order.number,
    companyName: company.name ?? '',
    footerNote: `Times are in ${company.timeZone}`,
    blocks: compact(blocks),
  };
}

export async function renderDeliveryProof(context: ServerContext, orderId: string): Promise<FileReply> {
  const { db } = context;
  const deliveredStop = (await listOrderStops(db, orderId)).find(({ status }) => status === 'delivered');
  const stop = requireRecord(deliveredStop, 'proof of delivery of order', orderId);
  const [company, photo] = await Promise.all([getCompany(db), findDeliveryPhoto(db, orderId)]);
  const documents = [buildProofDocument(stop, company, photo)];
  return renderDocumentFile(context, `proof-of-delivery-${stop.order.number}`, documents);
}
