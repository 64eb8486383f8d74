import { eq, sql } from 'drizzle-orm';

import type { StockDocument } from '@/domain/inventory/documentSchemas';
import type { Database } from '@/server/db/pool';
import { defineStatement } from '@/server/db/statements';
import { requireRecord } from '@/server/http/problems';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

import { selectBalanceColumns } from './sqlFragments';
import { products, stockDocumentLines, stockDocuments } from './tables';

const prepareDocumentLookup = defineStatement('select_stock_document', (db) => {
  const { type, locationId, reason, occurredAt } = stockDocuments;
  return db
    .select({ type, locationId, locationName: locations.name, reason, createdByName: users.name, occurredAt })
    .from(stockDocuments)
    .innerJoin(locations, eq(locations.id, locationId))
    .leftJoin(users, eq(users.id, stockDocuments.createdBy))
    .where(eq(stockDocuments.id, sql.placeholder('id')));
});

const prepareLineLookup = defineStatement('select_stock_document_lines', (db) => {
  const { productId, qtyCounted, onHandDelta } = stockDocumentLines;
  const { sku, name } = products;
  const balanceColumns = selectBalanceColumns(sql.placeholder('locationId'));
  return db
    .select({ productId, sku, name, qtyCounted, onHandDelta, ...balanceColumns })
    .from(stockDocumentLines)
    .innerJoin(products, eq(products.id, productId))
    .where(eq(stockDocumentLines.documentId, sql.placeholder('id')))
    .orderBy(stockDocumentLines.seq);
});

export async function getStockDocument(db: Database, id: string): Promise<StockDocument> {
  const [row] = await prepareDocumentLookup(db).execute({ id });
  const document = requireRecord(row, 'stock document', id);
  const lines = await prepareLineLookup(db).execute({ id, locationId: document.locationId });
  return { id, ...document, lines };
}
