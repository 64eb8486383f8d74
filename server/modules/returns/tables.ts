import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { returnConditionSchema, returnStatusSchema } from '@/domain/returns/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNumberColumn,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
} from '@/server/db/columns';
import { customers } from '@/server/modules/customers/tables';
import { products } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { orders } from '@/server/modules/orders/tables';
import { users } from '@/server/modules/users/tables';

export const returnStatus = pgEnum('return_status', returnStatusSchema.enum);
export const returnCondition = pgEnum('return_condition', returnConditionSchema.enum);

export const returnNumbers = pgSequence('return_numbers', { startWith: 1001 });

export const returns = pgTable(
  'returns',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('RT-', returnNumbers),
    status: returnStatus().notNull().default('open'),
    orderId: defineReferenceColumn(() => orders.id),
    /** This and `orderSearchText` are final once an order is delivered. They are copied so that search needs no join. */
    customerId: defineReferenceColumn(() => customers.id),
    orderSearchText: text().notNull(),
    reason: text().notNull(),
    createdBy: defineReferenceColumn(() => users.id),
    createdAt: dateTime().notNull(),
    locationId: uuid().references(() => locations.id),
    closedBy: uuid().references(() => users.id),
    closedAt: dateTime(),
    searchText: defineSearchColumn(`number || ' ' || order_search_text`),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.orderId),
    index().on(table.customerId),
    defineSearchIndex('returns_trigram_index'),
    check('returns_location_check', sql`(status = 'checked_in') = (location_id is not null)`),
  ],
);

export const returnLines = pgTable(
  'return_lines',
  {
    id: defineIdColumn(),
    returnId: defineReferenceColumn(() => returns.id),
    /** The line's index in its return. */
    seq: integer().notNull(),
    productId: defineReferenceColumn(() => products.id),
    qty: integer().notNull(),
    condition: returnCondition().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.returnId, table.productId, table.condition),
    check('return_lines_qty_check', sql`qty > 0`),
  ],
);
