import Big from 'big.js';
import { compact, groupBy, sumBy } from 'es-toolkit';

import { failReasonLabels } from '@/domain/deliveries/labels';
import { formatTimeOfDay, parseTimeOfDay, scheduleVisits } from '@/domain/deliveries/schedule';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import type { RequestContext } from '@/server/context';
import { requireRecord } from '@/server/http/problems';
import type { FileReply } from '@/server/http/route';
import { getCompany } from '@/server/modules/company/queries';
import { canReadRoute, findRoute } from '@/server/modules/deliveries/routeQueries';
import type { TableBlock, TableCell } from '@/server/printing/documents/types';
import { formatDate, formatInlineAddress, formatMoney, formatPrintTime } from '@/server/printing/formatting';

import { renderDocumentFile } from './documentFile';

/** Returns one line per currency, or an empty string if no cash is due. */
function formatCashTotals(stops: readonly Stop[]): string {
  const cashOrders = stops.map(({ order }) => order).filter(({ amountDue }) => Number(amountDue) > 0);
  return Object.entries(groupBy(cashOrders, (order) => order.currency))
    .map(([currency, orders]) => {
      const total = orders.reduce((sum, { amountDue }) => sum.plus(amountDue ?? 0), Big(0));
      return formatMoney(total.toFixed(), currency);
    })
    .join('\n');
}

/** An open stop's cell is empty, for the recipient to sign. */
function buildOutcomeCell({ status, recipientName, failReason }: Stop): TableCell {
  if (status === 'delivered') return { text: 'Delivered', detail: recipientName };
  return status === 'failed' ? { text: 'Failed', detail: failReason && failReasonLabels[failReason] } : '';
}

function buildStopTable({ stops, startTime, serviceMinutes }: DeliveryRoute): TableBlock {
  const { arrivalsS } = scheduleVisits(
    stops.map(({ legDurationSeconds, order }) => ({
      legDurationSeconds,
      deliveryWindow: order.deliveryWindow,
    })),
    { departureS: parseTimeOfDay(startTime), serviceMinutes },
  );
  return {
    type: 'table',
    columns: [
      { header: 'Stop', weight: 0.8 },
      { header: 'Deliver to', weight: 3.9 },
      { header: 'Boxes', weight: 1.5 },
      { header: 'Order', weight: 2.4, align: 'center' },
      { header: 'Received by', weight: 1.9 },
    ],
    rows: stops.map((stop, index) => {
      const { number, customerName, address, phone, note, deliveryWindow, boxMarks } = stop.order;
      const cashDue = formatCashTotals([stop]);
      const instructions = compact([
        deliveryWindow && `Deliver ${deliveryWindow.start}–${deliveryWindow.end}`,
        cashDue && `Collect ${cashDue}`,
      ]);
      return [
        { text: String(stop.seq), detail: formatTimeOfDay(arrivalsS[index] ?? 0), isLarge: true },
        [
          { text: customerName, isBold: true },
          compact([formatInlineAddress(address), phone && `Tel. ${phone}`]).join('\n'),
          { text: instructions.join('\n'), detail: note, isBold: true },
        ],
        {
          text: boxMarks.length > 0 ? String(boxMarks.length) : 'Not packed',
          detail: boxMarks.join(' '),
          isBold: true,
        },
        { barcode: number },
        buildOutcomeCell(stop),
      ];
    }),
  };
}

export async function renderRouteManifest(context: RequestContext, id: string): Promise<FileReply> {
  const { db, actor } = context;
  const route = requireRecord(
    (await canReadRoute(db, actor, id)) ? await findRoute(db, id) : null,
    'route',
    id,
  );
  const company = await getCompany(db);
  const { stops, location } = route;
  const cashDue = formatCashTotals(stops.filter(({ status }) => status !== 'failed'));
  return renderDocumentFile(context, `route-manifest-${route.date}`, [
    {
      title: route.status === 'draft' ? 'Draft route manifest' : 'Route manifest',
      reference: compact([route.driverName, formatDate(route.date)]).join(' · '),
      companyName: company.name ?? location.name,
      footerNote: formatPrintTime(company),
      blocks: [
        {
          type: 'facts',
          columnCount: 4,
          facts: [
            { label: 'Leaves', value: `${route.startTime} from ${location.name}` },
            { label: 'Stops', value: String(stops.length) },
            { label: 'Boxes', value: String(sumBy(stops, ({ order }) => order.boxMarks.length)) },
            { label: 'Cash to collect', value: cashDue },
          ],
        },
        buildStopTable(route),
        {
          type: 'signOff',
          parties: [
            { heading: 'Before leaving', captions: ['Boxes loaded', "Driver's signature"] },
            {
              heading: 'On return',
              captions: [cashDue ? 'Cash and boxes handed in' : 'Boxes handed in', 'Checked by'],
            },
          ],
        },
      ],
    },
  ]);
}
