import { round } from 'es-toolkit';

import type { ReportName } from '@/domain/reports/requests';
import { returnReasonGroupSchema, type ReturnReport } from '@/domain/reports/schemas';
import type { Database } from '@/server/db/pool';
import type { FileReply } from '@/server/http/route';
import { streamCsvRows, type RowColumn } from '@/server/modules/csvExports/csvStream';

import { getDeliveryReport } from './deliveryQueries';
import { getDispatchTimeReport } from './dispatchQueries';
import { listOrderGroups } from './orderQueries';
import { listReturnedProducts } from './returnQueries';
import type { ReportScope } from './scope';
import { listProductCovers } from './stockCoverQueries';
import { listProductValues } from './stockValueQueries';
import { listSupplierFills } from './supplierQueries';

type Exporter = (db: Database, scope: ReportScope, fileStem: string) => Promise<FileReply>;

function getPercentage(part: number, whole: number): number | null {
  return whole > 0 ? round((100 * part) / whole, 1) : null;
}

const productColumns: RowColumn<{ sku: string; name: string }>[] = [
  ['SKU', (row) => row.sku, 'identifier'],
  ['Product', (row) => row.name],
];

const reasonColumns = returnReasonGroupSchema.options.map(
  (reason): RowColumn<ReturnReport['products'][number]> => [reason, (row) => row.qtyByReason[reason]],
);

const exporters: Record<ReportName, Exporter> = {
  orders: async (db, scope, fileStem) =>
    streamCsvRows(fileStem, await listOrderGroups(db, scope), [
      ['Date', (row) => row.date],
      ['Channel', (row) => row.channel],
      ['Orders', (row) => row.orderCount],
      ['Cancelled', (row) => row.cancelledCount],
      ['Value', (row) => row.value, 'number'],
      ['Currency', (row) => row.currency],
    ]),
  'dispatch-time': async (db, scope, fileStem) =>
    streamCsvRows(fileStem, (await getDispatchTimeReport(db, scope)).days, [
      ['Date', (row) => row.date],
      ['Dispatched', (row) => row.dispatchCount],
      ['Within 24 hours', (row) => row.within24HoursCount],
      ['Average minutes', (row) => row.averageMinutes],
      ['Slowest minutes', (row) => row.slowestMinutes],
      ['Slowest order', (row) => row.slowestOrderNumber],
    ]),
  deliveries: async (db, scope, fileStem) =>
    streamCsvRows(fileStem, (await getDeliveryReport(db, scope)).days, [
      ['Date', (row) => row.date],
      ['Delivered', (row) => row.deliveredCount],
      ['Failed attempts', (row) => row.failedCount],
      ['First attempts', (row) => row.firstAttemptCount],
      ['Delivered at first attempt', (row) => row.firstAttemptDeliveredCount],
      ['First attempt %', (row) => getPercentage(row.firstAttemptDeliveredCount, row.firstAttemptCount)],
      ['With a due date or window', (row) => row.promisedCount],
      ['On time', (row) => row.onTimeCount],
      ['On time %', (row) => getPercentage(row.onTimeCount, row.promisedCount)],
    ]),
  'stock-value': async (db, scope, fileStem) =>
    streamCsvRows(fileStem, await listProductValues(db, scope), [
      ['Date', () => scope.lastDate],
      ...productColumns,
      ['On hand', (row) => row.onHand],
      ['Unit cost', (row) => row.unitCost, 'number'],
      ['Value', (row) => row.value, 'number'],
      ['In transit', (row) => row.inTransit],
      ['In transit value', (row) => row.inTransitValue, 'number'],
      ['Currency', () => scope.currency],
    ]),
  'stock-cover': async (db, scope, fileStem) =>
    streamCsvRows(fileStem, await listProductCovers(db, scope), [
      ...productColumns,
      ['On hand', (row) => row.onHand],
      ['Sold', (row) => row.qtySold],
      ['Days counted', (row) => row.dayCount],
      ['Days of cover', (row) => row.coverDays],
    ]),
  returns: async (db, scope, fileStem) =>
    streamCsvRows(fileStem, await listReturnedProducts(db, scope), [
      ...productColumns,
      ['Returned', (row) => row.qtyReturned],
      ['Damaged', (row) => row.qtyDamaged],
      ['Sold', (row) => row.qtySold],
      ['Return rate %', (row) => getPercentage(row.qtyReturned, row.qtySold)],
      ...reasonColumns,
    ]),
  'supplier-fill': async (db, scope, fileStem) =>
    streamCsvRows(fileStem, await listSupplierFills(db, scope), [
      ['Supplier', (row) => row.supplier],
      ['Purchase orders', (row) => row.orderCount],
      ['On time in full', (row) => row.onTimeInFullCount],
      ['Units ordered', (row) => row.qtyOrdered],
      ['Units received', (row) => row.qtyFilled],
      ['Units on time', (row) => row.qtyOnTime],
      ['Fill rate %', (row) => getPercentage(row.qtyFilled, row.qtyOrdered)],
      ['On time %', (row) => getPercentage(row.qtyOnTime, row.qtyOrdered)],
    ]),
};

export function exportReport(db: Database, scope: ReportScope & { name: ReportName }): Promise<FileReply> {
  return exporters[scope.name](db, scope, `${scope.name}-report-${scope.from}-to-${scope.to}`);
}
