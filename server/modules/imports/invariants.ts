import { sql } from 'drizzle-orm';

import type { Invariant } from '@/server/db/invariants';

export const importInvariants: Invariant[] = [
  {
    description: "an imported order has its connection's channel and the externalRef of its source order",
    violationQuery: sql`
      select number as record
      from source_orders
      join connections on connections.id = source_orders.connection_id
      join orders on orders.id = order_id
      where (orders.channel, external_ref) is distinct from (connections.channel,
        code || ':' || case connections.type when 'woocommerce' then source_id else orders.source_number end)`,
  },
  {
    description: 'an order that has a line without a product is cancelled, or is new and has needsReview',
    violationQuery: sql`
      select number as record from orders join order_lines on order_id = orders.id
      where product_id is null and status <> 'cancelled' and not (status = 'new' and needs_review)`,
  },
  {
    description: "a SKU mapping has its product's search text",
    violationQuery: sql`
      select sku_mappings.id as record from sku_mappings join products on products.id = product_id
      where product_search_text <> products.search_text`,
  },
];
