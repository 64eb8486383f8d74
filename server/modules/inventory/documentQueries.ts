import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { StockDocument } from '@/domain/inventory/documentSchemas';
import { selectJsonArray, selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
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
