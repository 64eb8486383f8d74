import { normalizeTrackingNo } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import { requestLabelSchema } from '@/domain/orders/requests';
import { importLayouts } from '@/domain/spreadsheets/layouts';

import { parseCell, registerIdentity, type Sheet } from './sheet';

export interface TrackingRecord {
  row: number;
  orderNumber: string;
  trackingNo: string;
  isOwnCode: boolean;
  carrier: string | null;
}

export function readTrackingNumbers(sheet: Sheet): TrackingRecord[] {
  const orderNumbers = new Set<string>();
  const orderNumbersByTrackingNo = new Map<string, string>();

  return sheet.collectRecords(sheet.readRows(importLayouts['tracking-numbers']), (row) => {
    const text = parseCell(
      row,
      'trackingNo',
      requestLabelSchema.shape.trackingNo,
      row.readIdentifier('trackingNo'),
    );
    if (!text) return null;
    // Carriers' reports put words such as "pending" in this column.
    if (!/\d/.test(text)) throw row.createError('trackingNo', 'invalid_value');
    const trackingNo = normalizeTrackingNo(text);
    const orderNumber =
      row.readIdentifier('orderNumber')?.toUpperCase() ?? row.throwMissingValue('orderNumber');

    const earlierOrderNumber = orderNumbersByTrackingNo.get(trackingNo);
    // A report with one row per order line repeats the pair.
    if (earlierOrderNumber === orderNumber) return null;
    if (earlierOrderNumber) throw row.createError('trackingNo', 'tracking_no_in_use');
    registerIdentity(orderNumbers, orderNumber, row, 'orderNumber');
    orderNumbersByTrackingNo.set(trackingNo, orderNumber);
    const isOwnCode = Boolean(getOwnCodeType(trackingNo));
    return { row: row.rowNumber, orderNumber, trackingNo, isOwnCode, carrier: row.readText('carrier') };
  });
}
