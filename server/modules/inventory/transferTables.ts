import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { transferStatusSchema } from '@/domain/inventory/transferSchemas';
import {
  dateTime,
  defineIdColumn,
  defineNumberColumn,
  defineReferenceColumn,
  defineSearchColumn,
  defineSearchIndex,
} from '@/server/db/columns';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

import { products } from './tables';

export const transferStatus = pgEnum('transfer_status', transferStatusSchema.enum);
export const transferNumbers = pgSequence('transfer_numbers', { startWith: 1001 });

export const transfers = pgTable(
  'transfers',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('TR-', transferNumbers),
    status: transferStatus().notNull().default('in_transit'),
    fromLocationId: defineReferenceColumn(() => locations.id),
    toLocationId: defineReferenceColumn(() => locations.id),
    note: text(),
    sentBy: uuid().references(() => users.id),
    sentAt: dateTime().notNull(),
    closedBy: uuid().references(() => users.id),
    closedAt: dateTime(),
    searchText: defineSearchColumn(`number || ' ' || coalesce(note, '')`),
  },
  (table) => [
    index().on(table.sentAt, table.id),
    index().on(table.status, table.sentAt, table.id),
    defineSearchIndex('transfers_trigram_index'),
  ],
);

export const transferLines = pgTable(
  'transfer_lines',
  {
    transferId: defineReferenceColumn(() => transfers.id),
    productId: defineReferenceColumn(() => products.id),
    seq: integer().notNull(),
    qtySent: integer().notNull(),
    qtyReceived: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.transferId, table.productId] }),
    index('transfer_lines_outstanding_index')
      .on(table.productId)
      .where(sql`qty_received < qty_sent`),
    check('transfer_lines_qty_check', sql`qty_received between 0 and qty_sent`),
  ],
);
