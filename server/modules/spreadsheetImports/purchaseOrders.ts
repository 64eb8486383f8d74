import { sql } from 'drizzle-orm';

import { validateIsNotClosed, validateLineEdit } from '@/domain/purchasing/purchaseOrders';
import type { CreatePurchaseOrder, OrderedLine, UpdatePurchaseOrder } from '@/domain/purchasing/requests';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import type { PurchaseOrderRecord } from '@/server/integrations/spreadsheets/purchaseOrders';
import { detailColumns, totalsJoin } from '@/server/modules/purchasing/columns';
import { insertPurchaseOrders, updatePurchaseOrder } from '@/server/modules/purchasing/purchaseOrders';
import { purchaseOrderReferenceKey, purchaseOrders } from '@/server/modules/purchasing/tables';

import { resolveLocation, type BatchWriter, type ImportRun } from './importRun';
import { getChangedEntries, type ImportReport } from './report';
import { createProductResolver, type ProductResolver } from './skuMatching';

type Line = OrderedLine & { sku: string };
type CandidateOrder = PurchaseOrder & { referenceKey: string | null };

async function lockCandidateOrders(
  { db }: Transaction,
  records: readonly PurchaseOrderRecord[],
): Promise<CandidateOrder[]> {
  const { id } = purchaseOrders;
  const ids = records.flatMap((record) => record.id ?? []);
  const referenceKeys = records.map((record) => record.referenceKey);
  const condition = sql`${matchAny(id, ids)} or ${purchaseOrderReferenceKey} = any(${sql.param(referenceKeys)})`;
  await db.select({ id }).from(purchaseOrders).where(condition).orderBy(id).for('no key update');
  const { rows } = await db.execute<CandidateOrder>(
    sql`select ${detailColumns}, ${purchaseOrderReferenceKey} as "referenceKey"
      from purchase_orders ${totalsJoin} where ${condition}`,
  );
  return rows;
}

/** The file's number is never compared with `number`, since another system can have issued the same one. */
function filterMatchingOrders(
  orders: readonly CandidateOrder[],
  record: PurchaseOrderRecord,
): PurchaseOrder[] {
  const exportedOrder = orders.find((order) => order.id === record.id);
  if (exportedOrder) return [exportedOrder];
  return orders.filter(
    ({ referenceKey, supplier }) =>
      referenceKey === record.referenceKey && supplier.toUpperCase() === record.supplier.toUpperCase(),
  );
}

/** Returns the stored lines with the file's lines applied. A line that the file omits stays. */
function mergeLines(
  report: ImportReport,
  record: PurchaseOrderRecord,
  storedLines: readonly Line[],
  resolveProduct: ProductResolver,
): Line[] {
  const linesByProductId = new Map(storedLines.map((line) => [line.productId, line]));
  for (const line of record.lines) {
    const product = resolveProduct(line);
    const storedLine = linesByProductId.get(product.id);
    if (product.archivedAt && !storedLine) throw report.createError(line, 'sku', 'archived_product');
    const unitCost = line.unitCost ?? (storedLine ?? product).unitCost;
    linesByProductId.set(product.id, {
      productId: product.id,
      sku: product.sku,
      qtyOrdered: line.qtyOrdered,
      unitCost,
    });
  }
  return [...linesByProductId.values()].filter((line) => line.qtyOrdered > 0);
}

function formatLineFields(lines: readonly Line[]): Record<string, string> {
  return Object.fromEntries(
    lines.map(({ sku, qtyOrdered, unitCost }) => [
      `SKU ${sku}`,
      unitCost ? `${qtyOrdered} × ${unitCost}` : `${qtyOrdered}`,
    ]),
  );
}

export async function planPurchaseOrders(
  tx: Transaction,
  records: PurchaseOrderRecord[],
  run: ImportRun,
): Promise<BatchWriter> {
  const { report } = run;
  const candidateOrders = await lockCandidateOrders(tx, records);
  const { resolveProduct } = await createProductResolver(
    tx.db,
    records.flatMap((record) => record.lines),
    run,
  );
  const newOrders: CreatePurchaseOrder[] = [];
  const updatesById = new Map<string, UpdatePurchaseOrder>();

  report.planRecords(records, (record) => {
    const { row, reference, supplier, expectedDate, note } = record;
    const [stored, otherOrder] = filterMatchingOrders(candidateOrders, record);
    if (otherOrder) throw report.createError(record, 'reference', 'ambiguous_reference');
    if (stored && run.matchedIds.has(stored.id))
      throw report.createError(record, 'reference', 'duplicate_row');
    const location = resolveLocation(run, { row, location: record.location ?? stored?.locationId ?? null });
    const lines = mergeLines(report, record, stored?.lines ?? [], resolveProduct);
    const order = { supplier, expectedDate, note: note ?? stored?.note, locationId: location.id, lines };
    const values = { supplier, expectedDate, note, location: location.name, ...formatLineFields(lines) };
    if (!stored) {
      report.addRecord(row, reference, undefined, values);
      newOrders.push({ ...order, reference });
      return;
    }

    run.matchedIds.add(stored.id);
    const storedValues = { ...stored, location: stored.locationName, ...formatLineFields(stored.lines) };
    if (getChangedEntries(storedValues, values).length > 0) {
      if (validateIsNotClosed(stored)) throw report.createError(record, 'reference', 'order_closed');
      if (validateLineEdit(stored, lines)) throw report.createError(record, 'reference', 'below_received');
      updatesById.set(stored.id, { ...order, version: stored.version });
    }
    report.addRecord(row, stored.number, storedValues, values);
  });

  return async () => {
    insertPurchaseOrders(tx, newOrders);
    for (const [id, update] of updatesById) await updatePurchaseOrder(tx, id, update);
  };
}
