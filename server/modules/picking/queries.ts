import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { getRolesWithPermission } from '@/domain/auth/permissions';
import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { compareBinCodes } from '@/domain/inventory/binCodes';
import { derivePickList } from '@/domain/picking/pickList';
import type { Picker, PickList, PickListQuery } from '@/domain/picking/schemas';
import type { ScanMatch } from '@/domain/scans/schemas';
import { matchAny, matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { customers } from '@/server/modules/customers/tables';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { products, stockLevels } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

import { pickItems, pickListOrders, pickLists } from './tables';

const listIds = sql`any(${sql.placeholder('ids')})`;

const prepareListLookup = defineStatement('select_pick_lists', (db) => {
  const { id, number, status, locationId, assigneeId, createdAt } = pickLists;
  return db
    .select({
      id,
      number,
      status,
      locationId,
      locationName: locations.name,
      assigneeId,
      assigneeName: users.name,
      createdAt,
    })
    .from(pickLists)
    .innerJoin(locations, eq(locations.id, locationId))
    .innerJoin(users, eq(users.id, assigneeId))
    .where(eq(id, listIds))
    .orderBy(desc(createdAt), desc(id));
});

const prepareOrderLookup = defineStatement('select_pick_list_orders', (db) => {
  const { pickListId, orderId, toteNumber, releaseReason, releasedAt } = pickListOrders;
  return db
    .select({
      pickListId,
      order: {
        orderId,
        orderNumber: orders.number,
        customerName: customers.name,
        dueDate: orders.dueDate,
        isOnHold: sql<boolean>`${orders.needsReview} or ${orders.isBackordered}`,
        toteNumber,
        releaseReason,
        releasedAt,
      },
    })
    .from(pickListOrders)
    .innerJoin(orders, eq(orders.id, orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(eq(pickListId, listIds))
    .orderBy(toteNumber);
});

const prepareItemLookup = defineStatement('select_pick_items', (db) => {
  const { pickListId, orderId, productId, qty, qtyPicked, shortAt, lastPickedAt } = pickItems;
  const { id, sku, name, unitPrice, imageUrl } = products;
  const { toteNumber } = pickListOrders;
  return db
    .select({
      pickListId,
      binCode: stockLevels.binCode,
      product: { id, sku, name, unitPrice, imageUrl, barcodes: barcodesColumn },
      item: { orderId, productId, toteNumber, qty, qtyPicked, shortAt, lastPickedAt },
    })
    .from(pickItems)
    .innerJoin(pickLists, eq(pickLists.id, pickListId))
    .innerJoin(
      pickListOrders,
      and(eq(pickListOrders.pickListId, pickListId), eq(pickListOrders.orderId, orderId)),
    )
    .innerJoin(products, eq(id, productId))
    .leftJoin(
      stockLevels,
      and(eq(stockLevels.productId, id), eq(stockLevels.locationId, pickLists.locationId)),
    )
    .where(eq(pickListId, listIds))
    .orderBy(sku, toteNumber);
});

/** Loads any number of lists in three statements, newest first. Unknown ids are omitted. */
export async function getPickLists(db: Database, ids: readonly string[]): Promise<PickList[]> {
  if (ids.length === 0) return [];
  const lists = await prepareListLookup(db).execute({ ids });
  const orderRows = groupBy(await prepareOrderLookup(db).execute({ ids }), (row) => row.pickListId);
  const itemRows = groupBy(await prepareItemLookup(db).execute({ ids }), (row) => row.pickListId);
  return lists.map((list) => {
    const rowsByProductId = groupBy(itemRows[list.id] ?? [], (row) => row.product.id);
    const lines = Object.entries(rowsByProductId).flatMap(([productId, rows]) =>
      rows[0]
        ? {
            productId,
            product: rows[0].product,
            binCode: rows[0].binCode,
            items: rows.map((row) => row.item),
          }
        : [],
    );
    return derivePickList({
      ...list,
      orders: (orderRows[list.id] ?? []).map((row) => row.order),
      lines: lines.sort((first, second) => compareBinCodes(first.binCode, second.binCode)),
    });
  });
}

export async function getPickList(db: Database, id: string): Promise<PickList> {
  const [list] = await getPickLists(db, [id]);
  return requireRecord(list, 'pick_list', id);
}

function matchActiveOrder(db: Database, orderId: string): SQL {
  return inArray(
    pickLists.id,
    db
      .select({ id: pickListOrders.pickListId })
      .from(pickListOrders)
      .where(and(eq(pickListOrders.orderId, orderId), isNull(pickListOrders.releasedAt))),
  );
}

export async function listPickLists(db: Database, query: PickListQuery): Promise<Page<PickList>> {
  const columns = { createdAt: pickLists.createdAt, id: pickLists.id };
  const { items, nextCursor } = await selectPage(query, { columns, direction: 'desc' }, (page) =>
    db
      .select(columns)
      .from(pickLists)
      .where(
        and(
          page.cursorCondition,
          matchFilter(pickLists.locationId, query.locationId),
          matchFilter(pickLists.isOpen, query.isOpen),
          query.orderId ? matchActiveOrder(db, query.orderId) : undefined,
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  const ids = items.map((item) => item.id);
  return { items: await getPickLists(db, ids), nextCursor };
}

const prepareMembershipLookup = defineStatement('select_active_pick_orders', (db) =>
  db
    .select({ orderId: pickListOrders.orderId, pickListId: pickLists.id, pickListNumber: pickLists.number })
    .from(pickListOrders)
    .innerJoin(pickLists, eq(pickLists.id, pickListOrders.pickListId))
    .where(
      and(
        eq(pickListOrders.orderId, sql`any(${sql.placeholder('orderIds')})`),
        isNull(pickListOrders.releasedAt),
      ),
    ),
);

/** Returns the list that each of `orderIds` is on now. Orders that are on none are omitted. */
export function findMemberships(
  db: Database,
  orderIds: readonly string[],
): Promise<{ orderId: string; pickListId: string; pickListNumber: string }[]> {
  return prepareMembershipLookup(db).execute({ orderIds });
}

export function listPickers(db: Database): Promise<Picker[]> {
  return db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(eq(users.active, true), matchAny(users.role, getRolesWithPermission('warehouse.operate'))))
    .orderBy(users.name);
}

export async function findScannedPickLists(db: Database, scan: Scan): Promise<ScanMatch[]> {
  const rows = await db
    .select({ id: pickLists.id, code: pickLists.number, name: users.name, status: pickLists.status })
    .from(pickLists)
    .innerJoin(users, eq(users.id, pickLists.assigneeId))
    .where(eq(pickLists.number, normalizeCode(scan.text)));
  return rows.map((row) => ({ entityType: 'pick_list', ...row }));
}
