import { eq } from 'drizzle-orm';

import type { StockDocument } from '@/domain/inventory/documentSchemas';
import type { Database } from '@/server/db/pool';
import { requireRecord } from '@/server/http/problems';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

import { selectBalanceColumns } from './sqlFragments';
import { products, stockDocumentLines, stockDocuments } from './tables';

export async function getStockDocument(db: Database, id: string): Promise<StockDocument> {
  const { type, locationId, reason, occurredAt } = stockDocuments;
  const [row] = await db
    .select({ type, locationId, locationName: locations.name, reason, createdByName: users.name, occurredAt })
    .from(stockDocuments)
    .innerJoin(locations, eq(locations.id, locationId))
    .leftJoin(users, eq(users.id, stockDocuments.createdBy))
    .where(eq(stockDocuments.id, id));
  const document = requireRecord(row, 'stock document', id);

  const { productId, qtyCounted, onHandDelta } = stockDocumentLines;
  const { sku, name } = products;
  const lines = await db
    .select({ productId, sku, name, qtyCounted, onHandDelta, ...selectBalanceColumns(document.locationId) })
    .from(stockDocumentLines)
    .innerJoin(products, eq(products.id, productId))
    .where(eq(stockDocumentLines.documentId, id))
    .orderBy(stockDocumentLines.seq);
  return { id, ...document, lines };
}
