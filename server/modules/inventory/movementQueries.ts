import { and, eq, not, sql } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import type { Movement, MovementListQuery } from '@/domain/inventory/schemas';
import { matchFilter } from '@/server/db/conditions';
import { formatInstant } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';

import { stockMovements } from './tables';

/**
 * A movement's balance is the current stock level minus every newer movement, so the cost depends on the
 * page's depth and not on the product's age. One statement reads both, from one snapshot.
 */
export function listMovements(
  db: Database,
  productId: string,
  query: MovementListQuery,
): Promise<Page<Movement>> {
  const columns = { occurredAt: stockMovements.occurredAt, id: stockMovements.id };
  const condition = and(
    eq(stockMovements.productId, productId),
    matchFilter(stockMovements.locationId, query.locationId),
  );
  return selectPage(query, { columns, direction: 'desc' }, async ({ cursorCondition, limit }) => {
    const { rows } = await db.execute<Movement>(sql`
      with page as (
        select * from stock_movements where ${and(condition, cursorCondition)}
        order by occurred_at desc, id desc limit ${limit}
      ), previous_pages as (
        select location_id, sum(on_hand_delta) as on_hand_sum from stock_movements
        where ${cursorCondition ? and(condition, not(cursorCondition)) : sql`false`} group by location_id
      )
      select page.id, page.type, location_id as "locationId",
        (select name from locations where id = page.location_id) as "locationName",
        on_hand_delta as "onHandDelta", reserved_delta as "reservedDelta",
        (on_hand - coalesce(on_hand_sum, 0) + on_hand_delta
          - sum(on_hand_delta) over (partition by location_id order by occurred_at desc, page.id desc)
        )::float8 as "onHandAfter",
        source_type as "sourceType", source_id as "sourceId",
        case source_type
          when 'order' then (select number from orders where id = source_id)
          when 'purchase_order' then (select number from purchase_orders where id = source_id)
          when 'return' then (select number from returns where id = source_id)
          when 'transfer' then (select number from transfers where id = source_id)
        end as "sourceNumber",
        (select reason from stock_documents where source_type = 'stock_document' and id = source_id),
        (select name from users where id = actor_id) as "actorName",
        ${formatInstant(sql`occurred_at`)} as "occurredAt"
      from page join stock_levels using (product_id, location_id) left join previous_pages using (location_id)
      order by occurred_at desc, page.id desc`);
    return rows;
  });
}
