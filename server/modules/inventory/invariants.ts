import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

export const inventoryInvariants: Invariant[] = [
  {
    description: 'onHand and reserved equal the sums of their movements',
    violationQuery: sql`
      select product_id || ':' || location_id as record
      from stock_levels
      full join (
        select product_id, location_id, sum(on_hand_delta) as on_hand_sum, sum(reserved_delta) as reserved_sum
        from stock_movements group by product_id, location_id
      ) as sums using (product_id, location_id)
      where (on_hand, reserved) is distinct from (coalesce(on_hand_sum, 0), coalesce(reserved_sum, 0))`,
  },
];
