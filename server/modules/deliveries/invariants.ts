import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

import { isOpenStopRow } from './stopQueries';

export const deliveryInvariants: Invariant[] = [
  {
    description: 'a delivered stop has a check-in and a signature',
    violationQuery: sql`
      select stops.id as record from stops left join signatures on stop_id = stops.id
      where status = 'delivered' and (check_in_at is null or signatures.id is null)`,
  },
  {
    description: 'a published route is done exactly when no stop is open',
    violationQuery: sql`
      select id as record from routes
      where status <> 'draft'
        and (status = 'done') = exists (select from stops where route_id = routes.id and ${isOpenStopRow})`,
  },
  {
    description: 'a dispatched order is out_for_delivery exactly when it has an open stop on a started route',
    violationQuery: sql`
      select number as record from orders
      where status in ('dispatched', 'out_for_delivery')
        and (status = 'out_for_delivery') <> exists (
          select from stops join routes on routes.id = route_id
          where order_id = orders.id and ${isOpenStopRow} and started_at is not null)`,
  },
  {
    // A closed stop keeps its position when its order moves, and a job applies the position of an address.
    description: 'a route whose stops are all open and have coordinates stores those as its stopPositions',
    violationQuery: sql`
      select routes.id as record
      from routes join stops on route_id = routes.id and removed_at is null join orders on orders.id = order_id
      where routes.status <> 'done'
      group by routes.id
      having every(${isOpenStopRow} and lat is not null)
        and stop_positions::jsonb <> jsonb_agg(jsonb_build_object('lat', lat, 'lng', lng) order by seq)`,
  },
  {
    description: 'a cancelled, delivered or returned order has no open stop',
    violationQuery: sql`
      select number as record from stops join orders on orders.id = order_id
      where ${isOpenStopRow} and orders.status in ('cancelled', 'delivered', 'returned')`,
  },
];
