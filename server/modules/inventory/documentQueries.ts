import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { StockDocument } from '@/domain/inventory/documentSchemas';
import { selectJsonArray, selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineQueuedRead } from '@/server/db/queuedStatements';
import { createArrayPlaceholder, defineStatement, getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';

import { selectBalanceColumns } from './sqlFragments';
import { products, stockDocumentLines, stockDocuments } from './tables';

const documentObject = selectJsonObject({
  ...pick(getTableColumns(stockDocuments), ['id', 'type', 'locationId', 'reason', 'occurredAt']),
  locationName: sql<string>`(select name from locations where id = location_id)`,
  createdByName: sql<string | null>`(select name from users where id = created_by)`,
  lines: selectJsonArray(
    {
      ...pick(getTableColumns(stockDocumentLines), ['productId', 'qtyCounted', 'onHandDelta']),
      ...pick(getTableColumns(products), ['sku', 'name']),
      ...selectBalanceColumns(stockDocuments.locationId),
    },
    sql`stock_document_lines join products on products.id = product_id
      where document_id = stock_documents.id order by seq`,
  ),
});

const prepareDocumentLookup = defineStatement('select_stock_document', (db) =>
  db
    .select({ document: documentObject })
    .from(stockDocuments)
    .where(eq(stockDocuments.id, sql.placeholder('id'))),
);

export async function getStockDocument(db: Database, id: string): Promise<StockDocument> {
  const [row] = await prepareDocumentLookup(db).execute({ id });
  return requireRecord(row, 'stock document', id).document;
}

interface LineDetails {
  locationName: string;
  /** In the order of `productIds`. `otherOnHand` is the stock at all other locations. */
  products: { sku: string; name: string; otherOnHand: number }[];
}

const selectLineDetails = defineQueuedRead<LineDetails>(sql`
  select (select name from locations where id = ${sql.placeholder('locationId')}) as "locationName", array(
    select (
      select json_build_object('sku', sku, 'name', name, 'otherOnHand', (
        select coalesce(sum(on_hand), 0) from stock_levels
        where product_id = products.id and location_id <> ${sql.placeholder('locationId')}))
      from products where products.id = input.id)
    from unnest(${createArrayPlaceholder('productIds', 'uuid')}) as input (id)
  ) as products`);

export async function getLineDetails(
  tx: Transaction,
  locationId: string,
  productIds: readonly string[],
): Promise<LineDetails> {
  return getOnlyRow(await selectLineDetails(tx, { locationId, productIds }));
}
