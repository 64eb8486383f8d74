import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { stocktakeStatusSchema, type LineStatus, type StocktakeTotals } from '@/domain/stocktakes/schemas';
import {
  dateTime,
  defineIdColumn,
  defineNumberColumn,
  defineReferenceColumn,
  defineSearchColumn,
  defineVersionColumn,
  money,
} from '@/server/db/columns';
import { stockDocuments } from '@/server/modules/inventory/tables';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

export const stocktakeStatus = pgEnum('stocktake_status', stocktakeStatusSchema.enum);
export const stocktakeNumbers = pgSequence('stocktake_numbers', { startWith: 1001 });

export const stocktakes = pgTable(
  'stocktakes',
  {
    id: defineIdColumn(),
    number: defineNumberColumn('ST-', stocktakeNumbers),
    status: stocktakeStatus().notNull().default('open'),
    locationId: defineReferenceColumn(() => locations.id),
    fromBinCode: text(),
    toBinCode: text(),
    note: text(),
    version: defineVersionColumn(),
    /** Aggregated from the lines by each write, so that a read costs the same at any size. */
    totals: jsonb().$type<StocktakeTotals>().notNull(),
    /** The posted count. Null when no line was posted. */
    documentId: uuid().references(() => stockDocuments.id),
    createdBy: defineReferenceColumn(() => users.id),
    createdAt: dateTime().notNull(),
    closedBy: uuid().references(() => users.id),
    closedAt: dateTime(),
    searchText: defineSearchColumn(`number || ' ' || coalesce(note, '')`),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.status, table.createdAt, table.id)],
);

const qtyVariance = sql`
  case when is_zeroed or (qty_shelf is not null and not is_skipped and not is_superseded)
    then coalesce(qty_shelf, 0) + qty_packed - qty_expected else 0 end`;

/** Written only under the stocktake's row lock. Like the ledger, it omits the per-row foreign key checks. */
export const stocktakeLines = pgTable(
  'stocktake_lines',
  {
    stocktakeId: uuid().notNull(),
    productId: uuid().notNull(),
    /** The line's index in its stocktake. A line is only ever appended. */
    seq: integer().notNull(),
    binCode: text(),
    qtyShelf: integer(),
    countedAt: dateTime(),
    qtyPacked: integer().notNull().default(0),
    qtyExpected: integer().notNull(),
    /** The change of the balance from the time of `qtyExpected` to `countedAt`. It is posted with the count. */
    qtyMoved: integer().notNull().default(0),
    unitCost: money(),
    hasMoved: boolean().notNull().default(false),
    isSuperseded: boolean().notNull().default(false),
    isOutOfRange: boolean().notNull().default(false),
    isSkipped: boolean().notNull().default(false),
    isZeroed: boolean().notNull().default(false),
    recountRequestedAt: dateTime(),
    /** The count that posted this line again, after a manager applied a late count. */
    lateDocumentId: uuid(),
    status: text().$type<LineStatus>().notNull().generatedAlwaysAs(sql`
      case when is_zeroed then 'zeroed'
        when is_skipped then 'skipped'
        when qty_shelf is null and recount_requested_at is null then 'uncounted'
        when qty_shelf is null then 'recount'
        when is_superseded then 'superseded'
        when qty_shelf + qty_packed = qty_expected then 'matched'
        else 'variance' end`),
    qtyVariance: integer().notNull().generatedAlwaysAs(qtyVariance),
    /** The sort key of the variance list, limited to a safe integer. */
    absoluteVarianceCents: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`least(abs(${qtyVariance}) * coalesce(unit_cost, 0) * 100, 9e15)`),
  },
  (table) => [
    primaryKey({ columns: [table.stocktakeId, table.productId] }),
    index().on(table.stocktakeId, table.seq),
    index('stocktake_lines_variance_index').on(table.stocktakeId, table.absoluteVarianceCents, table.seq),
  ],
);

/** A count is never deleted: a correction or a recount request voids it. */
export const stocktakeCounts = pgTable(
  'stocktake_counts',
  {
    stocktakeId: uuid().notNull(),
    productId: uuid().notNull(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: defineReferenceColumn(() => users.id),
    qty: integer().notNull(),
    occurredAt: dateTime().notNull(),
    isVoided: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stocktakeId, table.productId, table.seq] }),
    check('stocktake_counts_qty_check', sql`qty >= 0`),
  ],
);
