import { sql } from 'drizzle-orm';

import { PLANNABLE_STATUSES } from '@/domain/deliveries/rules';
import { matchAny } from '@/server/db/conditions';
import type { Invariant } from '@/server/db/invariants';
import { orders } from '@/server/modules/orders/tables';

export const planningInvariants: Invariant[] = [
  {
    description: 'plannable_orders holds a current copy of each order that can be on a route, and no other',
    violationQuery: sql`
      select id as record
      from plannable_orders as stored
      full join expected_plannable_orders as expected using (id)
      full join (
        select id from orders where fulfillment_method = 'own_delivery' and ${matchAny(orders.status, PLANNABLE_STATUSES)}
      ) as members using (id)
      where stored.id is null or members.id is null
        or to_jsonb(stored) - 'customer_search_name' is distinct from to_jsonb(expected) - 'customer_search_name'
        or stored.customer_search_name <> (select search_name from customers where id = stored.customer_id and not is_renamed)`,
  },
];
