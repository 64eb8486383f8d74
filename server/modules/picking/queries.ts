import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import { getRolesWithPermission } from '@/domain/auth/permissions';
import { normalizeCode } from '@/domain/barcodes/normalize';
import type { Scan } from '@/domain/barcodes/scan';
import { sortByBinCode } from '@/domain/inventory/binCodes';
import { derivePickList, type StoredPickList } from '@/domain/picking/pickList';
import type { Picker, PickList, PickListQuery } from '@/domain/picking/schemas';
import type { ScanMatch } from '@/domain/scans/schemas';
import { matchAny, matchFilter } from '@/server/db/conditions';
import { selectInHalves } from '@/server/db/halves';
import { formatInstant, selectJsonRow } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineSqlStatement, defineStatement } from '@/server/db/statements';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { barcodesColumn } from '@/server/modules/inventory/sqlFragments';
import { users } from '@/server/modules/users/tables';

import { pickListOrders, pickLists } from './tables';

// Correlated subqueries keep every lookup on an index, whatever the planner estimates.
const ordersColumn = sql`to_json(array(
  select ${selectJsonRow(sql`
    select order_id as "orderId", orders.number as "orderNumber", due_date as "dueDate",
      (select name from customers where customers.id = customer_id) as "customerName",
      needs_review or is_backordered as "isOnHold", tote_number as "toteNumber",
      release_reason as "releaseReason", ${formatInstant(sql`released_at`)} as "releasedAt"
    from orders where orders.id = order_id`)}
  from pick_list_orders where pick_list_id = pick_lists.id order by tote_number))`;

const itemObject = selectJsonRow(sql`
  select order_id as "orderId", product_id as "productId", tote_number as "toteNumber", qty,
    qty_picked as "qtyPicked", ${formatInstant(sql`short_at`)} as "shortAt",
    ${formatInstant(sql`last_picked_at`)} as "lastPickedAt"`);

const productObject = selectJsonRow(sql`
  select products.id, sku, products.name, unit_price::text as "unitPrice", image_url as "imageUrl",
    ${barcodesColumn} as barcodes`);

const linesColumn = sql`to_json(array(
  select ${selectJsonRow(sql`
    select products.id as "productId", line.items, ${productObject} as product, (
      select bin_code from stock_levels
      where stock_levels.product_id = products.id and stock_levels.location_id = pick_lists.location_id
    ) as "binCode"
    from products where products.id = line.product_id`)}
  from (
    select product_id, json_agg(${itemObject} order by tote_number) as items
    from pick_items join pick_list_orders using (pick_list_id, order_id)
    where pick_list_id = pick_lists.id group by product_id
  ) as line))`;

const selectPickLists = defineSqlStatement<StoredPickList>(
  'select_pick_lists',
  sql`
    select id, number, status, location_id as "locationId", assignee_id as "assigneeId",
      (select name from locations where locations.id = location_id) as "locationName",
      (select name from users where users.id = assignee_id) as "assigneeName",
      ${formatInstant(sql`created_at`)} as "createdAt", ${ordersColumn} as orders, ${linesColumn} as lines
    from pick_lists where id = any(${createArrayPlaceholder('ids', 'uuid')})
    order by created_at desc, id desc`,
);

/** Loads any number of lists in one statement, newest first. Unknown ids are omitted. */
export async function getPickLists(db: Database, ids: readonly string[]): Promise<PickList[]> {
  const lists = await selectPickLists(db, { ids });
  return lists.map((list) => {
    list.lines.sort((first, second) => first.product.sku.localeCompare(second.product.sku));
    return derivePickList({ ...list, lines: sortByBinCode(list.lines) });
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
  return { items: await selectInHalves(ids, (halfIds) => getPickLists(db, halfIds)), nextCursor };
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
