import { eq, sql } from 'drizzle-orm';
import { isEqual, keyBy } from 'es-toolkit';

import { formatPickKey } from '@/domain/picking/changes';
import { getPickItems } from '@/domain/picking/pickList';
import type { PickList } from '@/domain/picking/schemas';
import { insertRows } from '@/server/db/insertRows';
import { defineStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';

import { getPickLists } from './queries';
import { updateShortPickIncidents } from './shortPicks';
import { pickItems, pickListOrders, pickLists } from './tables';

const prepareListLock = defineStatement('lock_pick_lists', (db) =>
  db
    .select({ id: pickLists.id })
    .from(pickLists)
    .where(sql`${pickLists.id} = any(${sql.placeholder('ids')})`)
    .orderBy(pickLists.id)
    .for('no key update'),
);

/** Locks lists in id order. A transaction takes no order or stock lock afterwards. */
export async function lockPickLists({ db }: Transaction, ids: readonly string[]): Promise<PickList[]> {
  await prepareListLock(db).execute({ ids });
  return getPickLists(db, ids);
}

export async function lockPickList(tx: Transaction, id: string): Promise<PickList> {
  const [list] = await lockPickLists(tx, [id]);
  return requireRecord(list, 'pick_list', id);
}

function selectChangedRows<Row>(before: Row[], after: Row[], getKey: (row: Row) => string): Row[] {
  const previousRows = keyBy(before, getKey);
  return after.filter((row) => !isEqual(row, previousRows[getKey(row)]));
}

/** Stores the difference between the locked list `before` and `after`, with its incidents. Returns `after`. */
export async function savePickList(tx: Transaction, before: PickList, after: PickList): Promise<PickList> {
  const { id: pickListId, status, isOpen, assigneeId } = after;
  const changedItems = selectChangedRows(getPickItems(before), getPickItems(after), formatPickKey);
  insertRows(
    tx,
    pickItems,
    changedItems.map((item) => ({ ...item, pickListId })),
    `on conflict (pick_list_id, order_id, product_id) do update set qty_picked = excluded.qty_picked,
      qty_packed = excluded.qty_packed, short_at = excluded.short_at, last_picked_at = excluded.last_picked_at`,
  );
  const releasedOrders = selectChangedRows(before.orders, after.orders, (order) => order.orderId).filter(
    (order) => order.releaseReason,
  );
  insertRows(
    tx,
    pickListOrders,
    releasedOrders.map((order) => ({ ...order, pickListId })),
    `on conflict (pick_list_id, order_id) do update
      set release_reason = excluded.release_reason, released_at = excluded.released_at`,
  );
  if (status !== before.status || isOpen !== before.isOpen || assigneeId !== before.assigneeId) {
    await tx.db.update(pickLists).set({ status, isOpen, assigneeId }).where(eq(pickLists.id, pickListId));
  }
  await updateShortPickIncidents(tx, before, after);
  for (const { orderId } of releasedOrders) tx.recordChange('order', orderId, after.locationId);
  tx.recordChange('pick_list', pickListId, after.locationId);
  return after;
}
