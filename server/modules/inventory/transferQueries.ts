import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Page } from '@/domain/api/pagination';
import type { Transfer, TransferListQuery, TransferSummary } from '@/domain/inventory/transferSchemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

import { barcodesColumn, selectBalanceColumns } from './sqlFragments';
import { products } from './tables';
import { transferLines, transfers } from './transferTables';

const fromLocations = alias(locations, 'from_locations');
const toLocations = alias(locations, 'to_locations');
const closingUsers = alias(users, 'closing_users');

function selectSummaries(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<TransferSummary[]> {
  return db
    .select({
      id: transfers.id,
      number: transfers.number,
      status: transfers.status,
      fromLocationId: transfers.fromLocationId,
      fromLocationName: fromLocations.name,
      toLocationId: transfers.toLocationId,
      toLocationName: toLocations.name,
      note: transfers.note,
      qtySent: sql<number>`(select sum(qty_sent)::int from transfer_lines where transfer_id = transfers.id)`,
      qtyReceived: sql<number>`(select sum(qty_received)::int from transfer_lines where transfer_id = transfers.id)`,
      sentByName: users.name,
      sentAt: transfers.sentAt,
      closedByName: closingUsers.name,
      closedAt: transfers.closedAt,
    })
    .from(transfers)
    .innerJoin(fromLocations, eq(fromLocations.id, transfers.fromLocationId))
    .innerJoin(toLocations, eq(toLocations.id, transfers.toLocationId))
    .leftJoin(users, eq(users.id, transfers.sentBy))
    .leftJoin(closingUsers, eq(closingUsers.id, transfers.closedBy))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export function listTransfers(db: Database, query: TransferListQuery): Promise<Page<TransferSummary>> {
  const columns = { sentAt: transfers.sentAt, id: transfers.id };
  return selectPage(query, { columns, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      ...matchIndexedText(transfers.searchText, query.search),
      idColumn: transfers.id,
      filterCondition: and(
        page.cursorCondition,
        matchFilter(transfers.status, query.status),
        matchFilter(transfers.toLocationId, query.toLocationId),
      ),
      selectRows: (condition) => selectSummaries(db, condition, page),
    }),
  );
}

export async function getTransfer(db: Database, transferId: string): Promise<Transfer> {
  const [row] = await selectSummaries(db, eq(transfers.id, transferId), { orderBy: [], limit: 1 });
  const summary = requireRecord(row, 'transfer', transferId);
  const { productId, qtySent, qtyReceived } = transferLines;
  const { id, sku, name, unitPrice, imageUrl } = products;
  const lines = await db
    .select({
      productId,
      product: { id, sku, name, unitPrice, imageUrl, barcodes: barcodesColumn },
      qtySent,
      qtyReceived,
      ...selectBalanceColumns(summary.toLocationId),
    })
    .from(transferLines)
    .innerJoin(products, eq(id, productId))
    .where(eq(transferLines.transferId, transferId))
    .orderBy(transferLines.seq);
  return { ...summary, lines };
}
