import { keyBy, sortBy } from 'es-toolkit';

import type { Violation } from '@/domain/api/problems';
import { applyPickEntries, formatPickKey, releaseOrders } from '@/domain/picking/changes';
import { getPickItems } from '@/domain/picking/pickList';
import { validateAssign, validateCancel, validatePickable } from '@/domain/picking/rules';
import type { CreatePickList, PickedLines, PickEntry, PickList } from '@/domain/picking/schemas';
import { insertRows } from '@/server/db/insertRows';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { assertNoViolation, createUnknownReferenceError, requireRecord } from '@/server/http/problems';

import { lockPickList, savePickList } from './lockedPickLists';
import { upsertPickItems, type OrderWithLines } from './orderChanges';
import { findMemberships, getPickList, listPickers } from './queries';
import { requestLatePickRecounts } from './recounts';
import { pickEvents, pickListOrders, pickLists } from './tables';

async function selectPickableOrders(
  tx: Transaction,
  lockedOrders: readonly OrderWithLines[],
  { locationId, orderIds, skipUnavailable }: CreatePickList,
): Promise<OrderWithLines[]> {
  for (const [index, id] of orderIds.entries()) {
    if (!lockedOrders.some((order) => order.id === id))
      throw createUnknownReferenceError(`orderIds.${index}`, id);
  }
  const memberships = keyBy(await findMemberships(tx.db, orderIds), (row) => row.orderId);
  const violations = lockedOrders.map((order): Violation | null => {
    const membership = memberships[order.id];
    if (!membership) return validatePickable(order, locationId);
    return {
      code: 'order_on_pick_list',
      detail: `order ${order.number} is on open pick list ${membership.pickListNumber}`,
      data: { ...membership, orderNumber: order.number },
    };
  });
  const pickableOrders = lockedOrders.filter((_, index) => !violations[index]);
  if (!skipUnavailable || pickableOrders.length === 0) assertNoViolation(violations.find(Boolean) ?? null);
  return pickableOrders;
}

/** Numbers the totes oldest due first. An order without `dueDate` is due on the day of its creation. */
export async function createPickList(
  tx: UserTransaction,
  lockedOrders: readonly OrderWithLines[],
  request: CreatePickList,
): Promise<PickList> {
  const orders = sortBy(await selectPickableOrders(tx, lockedOrders, request), [
    (order) => order.dueDate ?? order.createdAt.slice(0, 10),
    'createdAt',
    'id',
  ]);
  const { id: pickListId } = getOnlyRow(
    await tx.db
      .insert(pickLists)
      .values({ locationId: request.locationId, assigneeId: tx.actor.id })
      .returning({ id: pickLists.id }),
  );
  const totes = orders.map((order, index) => ({ pickListId, orderId: order.id, toteNumber: index + 1 }));
  insertRows(tx, pickListOrders, totes);
  upsertPickItems(tx, pickListId, orders);
  for (const order of orders) tx.recordChange('order', order.id, request.locationId);
  tx.recordChange('pick_list', pickListId, request.locationId);
  return getPickList(tx.db, pickListId);
}

export async function recordPicks(
  tx: UserTransaction,
  id: string,
  entries: readonly PickEntry[],
): Promise<PickedLines> {
  const list = await lockPickList(tx, id);
  const previousItems = keyBy(getPickItems(list), formatPickKey);
  for (const [index, key] of entries.map(formatPickKey).entries()) {
    if (!previousItems[key]) throw createUnknownReferenceError(`entries.${index}`, key);
  }
  const updatedList = applyPickEntries(
    list,
    entries.map((entry) => ({ ...entry, occurredAt: tx.occurredAt })),
  );
  const events = getPickItems(updatedList).flatMap((item) => {
    const { orderId, productId } = item;
    const qtyDelta = item.qtyPicked - (previousItems[formatPickKey(item)]?.qtyPicked ?? 0);
    if (qtyDelta === 0) return [];
    return { pickListId: id, orderId, productId, qtyDelta, actorId: tx.actor.id, occurredAt: tx.occurredAt };
  });
  insertRows(tx, pickEvents, events);
  await requestLatePickRecounts(tx, list, events);
  await savePickList(tx, list, updatedList);
  const productIds = new Set(entries.map((entry) => entry.productId));
  return { id, lines: updatedList.lines.filter((line) => productIds.has(line.productId)) };
}

export async function assignPickList(tx: Transaction, id: string, assigneeId: string): Promise<PickList> {
  const list = await lockPickList(tx, id);
  assertNoViolation(validateAssign(list));
  const assignee = (await listPickers(tx.db)).find((picker) => picker.id === assigneeId);
  if (!assignee) throw createUnknownReferenceError('assigneeId', assigneeId);
  return savePickList(tx, list, { ...list, assigneeId, assigneeName: assignee.name });
}

export async function cancelPickList(tx: Transaction, id: string): Promise<PickList> {
  const list = await lockPickList(tx, id);
  assertNoViolation(validateCancel(list));
  const reasons = new Map(list.orders.map((order) => [order.orderId, 'removed' as const]));
  return savePickList(tx, list, releaseOrders({ ...list, status: 'cancelled' }, reasons, tx.occurredAt));
}

export async function removePickListOrder(tx: Transaction, id: string, orderId: string): Promise<PickList> {
  const list = await lockPickList(tx, id);
  requireRecord(
    list.orders.find((order) => order.orderId === orderId),
    'order',
    orderId,
  );
  return savePickList(tx, list, releaseOrders(list, new Map([[orderId, 'removed']]), tx.occurredAt));
}
