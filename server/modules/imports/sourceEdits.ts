import { eq, or } from 'drizzle-orm';
import { groupBy, isEqual, mapValues, pick } from 'es-toolkit';

import { sumLineValues } from '@/domain/common/money';
import { sumQty } from '@/domain/common/quantities';
import {
  getEditBlocker,
  sourceFieldSchema,
  type EditBlocker,
  type SourceField,
} from '@/domain/imports/review';
import { getSourceItemKey } from '@/domain/imports/skuMapping';
import { isOrderOpen } from '@/domain/orders/editRules';
import { hasUnmappedLine } from '@/domain/orders/rules';
import { isTransitionAllowed } from '@/domain/orders/transitions';
import type { Database } from '@/server/db/pool';
import type { Transaction } from '@/server/db/transaction';
import { lockOrdersWithRoutes, type RoutedOrder } from '@/server/modules/deliveries/locks';
import type { NewOrderLine } from '@/server/modules/orders/creation';
import type { OrderEdit } from '@/server/modules/orders/editing';
import { updateOrder, type LockedOrder } from '@/server/modules/orders/lockedOrders';
import { orders } from '@/server/modules/orders/tables';
import { applyOrderEdit } from '@/server/workflows/editOrder';

import { convertSourceLine, matchProducts } from './productMatching';
import { getLinesSignature, type SourceContent } from './sourceContent';
import { getFulfillmentMethod } from './sourceState';
import type { ConnectionRow } from './tables';

interface SourceEdit {
  /** The fields that the source changed and that an open part of the order does not have yet. */
  fields: SourceField[];
  values: OrderEdit;
  blocker: EditBlocker | null;
}

/** Returns an imported order and the orders that were split from it. */
export function getOrderParts(db: Database, rootOrderId: string): Promise<LockedOrder[]> {
  return db.query.orders.findMany({
    where: or(eq(orders.id, rootOrderId), eq(orders.rootOrderId, rootOrderId)),
    with: { lines: true },
  });
}

export async function lockOrderParts(tx: Transaction, rootOrderId: string): Promise<RoutedOrder[]> {
  let lockedParts: RoutedOrder[] = [];
  // A split that commits while the lock is awaited adds a part.
  for (;;) {
    const parts = await getOrderParts(tx.db, rootOrderId);
    if (parts.length === lockedParts.length) return lockedParts;
    lockedParts = await lockOrdersWithRoutes(
      tx,
      parts.map((part) => part.id),
    );
  }
}

function sumLinesByProduct(lines: readonly NewOrderLine[]): Record<string, [number, string]> {
  const linesByProduct = groupBy(lines, (line) => line.productId ?? getSourceItemKey(line));
  return mapValues(linesByProduct, (group) => [sumQty(group), sumLineValues(group)]);
}

/** Compares two states of the source, so that a local edit of a field that the source did not change is kept. */
export async function planSourceEdit(
  db: Database,
  connection: ConnectionRow,
  parts: readonly LockedOrder[],
  before: SourceContent,
  after: SourceContent,
): Promise<SourceEdit> {
  const matches = await matchProducts(db, connection.id, after.lines);
  const lines = after.lines.flatMap((line) => convertSourceLine(line, matches));
  const previousValues = { ...before, fulfillmentMethod: getFulfillmentMethod(connection, before) };
  const values = { ...after, fulfillmentMethod: getFulfillmentMethod(connection, after), lines };
  const openParts = parts.filter(isOrderOpen);
  // A source lists the units that are left to ship.
  const unshippedLines = parts
    .filter((part) => isTransitionAllowed(part.status, 'cancel'))
    .flatMap((part) => part.lines);
  const hasEditedLines =
    openParts.length > 0 &&
    getLinesSignature(before.lines) !== getLinesSignature(after.lines) &&
    !isEqual(sumLinesByProduct(lines), sumLinesByProduct(unshippedLines));

  const fields = sourceFieldSchema.options.filter((field) =>
    field === 'lines'
      ? hasEditedLines
      : values[field] !== previousValues[field] && openParts.some((part) => part[field] !== values[field]),
  );
  return {
    fields,
    values: pick(values, fields),
    blocker: getEditBlocker(parts, fields, hasEditedLines && hasUnmappedLine(lines)),
  };
}

export async function applySourceEdit(
  tx: Transaction,
  parts: readonly RoutedOrder[],
  { values }: SourceEdit,
): Promise<void> {
  for (const part of parts.filter(isOrderOpen)) {
    await applyOrderEdit(tx, part, values, { allowBackorder: true, eventType: 'change_at_source' });
  }
}

/** Leaves `needsReview` only on the open parts that have an unmapped line. */
export async function clearSourceReview(tx: Transaction, parts: readonly LockedOrder[]): Promise<void> {
  for (const part of parts) {
    const needsReview = isOrderOpen(part) && hasUnmappedLine(part.lines);
    if (part.needsReview !== needsReview) await updateOrder(tx, part, { needsReview });
  }
}
