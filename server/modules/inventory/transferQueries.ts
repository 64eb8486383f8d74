import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import type { Transfer, TransferListQuery, TransferSummary } from '@/domain/inventory/transferSchemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';

import { barcodesColumn, selectBalanceColumns } from './sqlFragments';
import { products } from './tables';
import { transferLines, transfers } from './transferTables';

// Subqueries take less time to plan than four joins.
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
      fromLocationName: sql<string>`(select name from locations where id = from_location_id)`,
      toLocationId: transfers.toLocationId,
      toLocationName: sql<string>`(select name from locations where id = to_location_id)`,
      note: transfers.note,
      qtySent: sql<number>`(select sum(qty_sent)::int from transfer_lines where transfer_id = transfers.id)`,
      qtyReceived: sql<number>`(select sum(qty_received)::int from transfer_lines where transfer_id = transfers.id)`,
      sentByName: sql<string | null>`(select name from users where id = sent_by)`,
      sentAt: transfers.sentAt,
      closedByName: sql<string | null>`(select name from users where id = closed_by)`,
      closedAt: transfers.closedAt,
    })
    .from(transfers)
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
