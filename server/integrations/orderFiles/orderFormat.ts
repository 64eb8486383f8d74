import {
  createSourceOrder,
  formatAddress,
  MAX_SOURCE_NUMBER_LENGTH,
  type SourceOrder,
  type SourceOrderDraft,
  type SourceOrderLine,
  type SourceSkipReason,
} from '@/domain/imports/sourceOrder';
import {
  CellError,
  FileError,
  readTable,
  type TableFile,
  type TableLayout,
  type TableOptions,
} from '@/server/integrations/tables';

import {
  getSourceId,
  groupOrderRows,
  normalizeOrderNumber,
  type OrderColumn,
  type OrderRow,
  type OrderRows,
} from './orderRows';

/** Rows of one number that differ in one of these are two orders, which must not ship as one. */
const RECIPIENT_COLUMNS = ['address1', 'postcode', 'customerName', 'shipName'] as const;

/** What distinguishes one tabular order export. `Extra` names its columns beyond the common ones. */
export interface OrderFormat<Extra extends string> {
  layout: TableLayout<OrderColumn<Extra>>;
  /** The report's name at the marketplace, as shown to the user. */
  reportName?: string;
  getSkipReason: (order: OrderRows<Extra>) => SourceSkipReason | null;
  /** Returns null for a row with nothing to ship. */
  readLine: (row: OrderRow<Extra>) => SourceOrderLine | null;
  /** Returns the fields that differ from the reading of the common columns. */
  readOverrides?: (order: OrderRows<Extra>, draft: SourceOrderDraft) => Partial<SourceOrderDraft>;
}

export function readCommonLine<Extra extends string>(row: OrderRow<Extra>): SourceOrderLine {
  const sku = row.readIdentifier('sku');
  return {
    sku,
    title: row.readText('title') ?? sku ?? row.throwMissingValue('sku'),
    variation: row.readText('variation'),
    qty: row.readQuantity('qty') ?? row.throwMissingValue('qty'),
    unitPrice: row.readMoney('unitPrice'),
  };
}

function readAddress<Extra extends string>(order: OrderRows<Extra>): string {
  const streetLines = [order.readText('address1'), order.readText('address2'), order.readText('address3')];
  if (!streetLines.some(Boolean)) return '';
  return formatAddress({
    streetLines: [order.readText('company'), ...streetLines],
    city: order.readText('city'),
    region: order.readText('region'),
    postcode: order.readIdentifier('postcode'),
    country: order.readText('country'),
  });
}

function readDraft<Extra extends string>(
  format: OrderFormat<Extra>,
  order: OrderRows<Extra>,
  sourceNumber: string,
): SourceOrderDraft {
  for (const key of RECIPIENT_COLUMNS) order.assertConsistentValues(key);
  const draft: SourceOrderDraft = {
    sourceId: getSourceId(sourceNumber),
    sourceNumber,
    createdAt: order.findRow('createdAt').readInstant('createdAt'),
    customer: {
      name: order.readText('customerName'),
      email: order.readText('email'),
      phone: order.readIdentifier('phone'),
    },
    shipName: order.readText('shipName'),
    shipPhone: order.readIdentifier('shipPhone'),
    shipAddress: readAddress(order),
    isPickup: false,
    currency: order.readText('currency'),
    amountDue: null,
    note: order.readText('note'),
    lines: order.rows.map((row) => format.readLine(row)).filter((line) => line !== null),
  };
  return Object.assign(draft, format.readOverrides?.(order, draft));
}

function readOrder<Extra extends string>(format: OrderFormat<Extra>, order: OrderRows<Extra>): SourceOrder {
  let sourceNumber: string | null = null;
  try {
    const numberText = order.readIdentifier('orderNumber') ?? order.firstRow.throwMissingValue('orderNumber');
    if (numberText.length > MAX_SOURCE_NUMBER_LENGTH)
      throw order.firstRow.createError('orderNumber', 'too_long');
    sourceNumber = normalizeOrderNumber(numberText);
    // The status is read first, so that a bad cell cannot hide a cancellation.
    const skipReason = format.getSkipReason(order);
    if (skipReason) return { outcome: 'skip', sourceId: getSourceId(sourceNumber), sourceNumber, skipReason };

    order.rows.find((row) => !row.hasValue('orderNumber'))?.throwMissingValue('orderNumber');
    const sourceOrder = createSourceOrder(readDraft(format, order, sourceNumber));
    if (sourceOrder.outcome === 'error') sourceOrder.problem.row = order.firstRow.rowNumber;
    return sourceOrder;
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    const sourceId = sourceNumber && getSourceId(sourceNumber);
    return { outcome: 'error', sourceId, sourceNumber, problem: error.problem };
  }
}

/** Yields every order of a file in the given format. Throws `FileError`. */
export function* readFormatOrders<Extra extends string>(
  format: OrderFormat<Extra>,
  file: TableFile,
  options: TableOptions,
): Generator<SourceOrder> {
  const layout = { ...format.layout, hasCompleteRows: format.reportName !== undefined };
  const { rows } = readTable(file, layout, { ...options, columnHeaders: undefined });
  const hasAddresses = rows.some((row) => row.hasValue('address1'));
  for (const orderRows of groupOrderRows(rows)) {
    const order = readOrder(format, orderRows);
    const isMissingAddress = order.outcome === 'error' && order.problem.code === 'missing_address';
    if (isMissingAddress && !hasAddresses && format.reportName) {
      throw new FileError({ code: 'wrong_report', lacks: 'addresses', reportToDownload: format.reportName });
    }
    yield order;
  }
}
