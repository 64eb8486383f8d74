import { sql } from 'drizzle-orm';

import { PACKED_STATUSES, SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { Invariant } from '@/server/db/invariants';

export const dispatchInvariants: Invariant[] = [
  {
    description:
      'an order has boxes from packed on and one label from labelled on, scanned from dispatched on',
    violationQuery: sql`
      select number as record
      from orders
      left join (
        select order_id, bool_and(scanned_at is not null) as is_scanned
        from boxes where voided_at is null group by order_id
      ) as packing on packing.order_id = orders.id
      left join (
        select order_id, count(*) as label_count from shipments where voided_at is null group by order_id
      ) as labels on labels.order_id = orders.id
      where (is_scanned is not null) <> (status in ${[...PACKED_STATUSES, ...SHIPPED_STATUSES]})
        or is_scanned <> (status in ${SHIPPED_STATUSES})
        or coalesce(label_count, 0) <> (status in ${['labelled', ...SHIPPED_STATUSES]})::int`,
  },
];
