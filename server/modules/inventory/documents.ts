import { groupBy, sumBy, zipWith } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import type {
  AdjustmentDirection,
  CreateAdjustment,
  CreateCounterSale,
  StockDocument,
  StockDocumentType,
} from '@/domain/inventory/documentSchemas';
import { getAdjustmentDelta } from '@/domain/inventory/stock';
import { insertRows } from '@/server/db/insertRows';
import type { Transaction } from '@/server/db/transaction';

import { getLineDetails } from './documentQueries';
import { postStockMovements } from './ledger';
import { getLockedStockLevel, lockStockLevels } from './stockLevels';
import { stockDocumentLines, stockDocuments } from './tables';
import { resolveScannedLines } from './unresolvedScans';

interface NewStockDocument {
  type: StockDocumentType;
  locationId: string;
  reason?: string;
  lines: readonly { productId: string; onHandDelta: number; qtyCounted?: number; occurredAt?: string }[];
}

export type PostedStockDocument = NewStockDocument & { id: string };

/** Stores the document and posts one movement per line. */
export async function postStockDocument(
  tx: Transaction,
  { type, locationId, reason, lines }: NewStockDocument,
): Promise<PostedStockDocument> {
  await lockStockLevels(
    tx,
    lines.map(({ productId }) => ({ productId, locationId })),
  );
  const id = createId();
  const document = { id, type, locationId, reason, occurredAt: tx.occurredAt, createdBy: tx.actor?.id };
  insertRows(tx, stockDocuments, [document]);
  await postStockMovements(
    tx,
    lines.map((line) => ({ type, locationId, sourceType: 'stock_document', sourceId: id, ...line })),
  );
  const lineRows = lines.map(({ productId, qtyCounted, onHandDelta }, seq) => ({
    documentId: id,
    seq,
    productId,
    qtyCounted,
    onHandDelta,
  }));
  insertRows(tx, stockDocumentLines, lineRows);
  return { id, type, locationId, reason, lines };
}

/**
 * Returns what `getStockDocument` would after `posting`, which has just been started with `lines`. The names are
 * read in the same statement as the locked levels, so that nothing has to be read between the writes and the commit.
 */
export async function describePostedDocument(
  tx: Transaction,
  { locationId, lines }: { locationId: string; lines: readonly { productId: string }[] },
  posting: Promise<PostedStockDocument>,
): Promise<StockDocument> {
  const productIds = lines.map((line) => line.productId);
  const [document, details] = await Promise.all([posting, getLineDetails(tx, locationId, productIds)]);
  return {
    id: document.id,
    type: document.type,
    locationId,
    reason: document.reason ?? null,
    occurredAt: tx.occurredAt,
    locationName: details.locationName,
    createdByName: tx.actor?.name ?? null,
    lines: zipWith(document.lines, details.products, (line, { sku, name, otherOnHand }) => {
      const { productId, qtyCounted = null, onHandDelta } = line;
      const { onHand } = getLockedStockLevel(tx, { productId, locationId });
      return { productId, qtyCounted, onHandDelta, sku, name, onHand, totalOnHand: onHand + otherOnHand };
    }),
  };
}

async function postQuantities(
  tx: Transaction,
  type: StockDocumentType,
  command: CreateCounterSale & { direction: AdjustmentDirection; reason?: string },
): Promise<StockDocument> {
  const qtyLines = [...command.lines, ...(await resolveScannedLines(tx.db, command))];
  const lines = Object.entries(groupBy(qtyLines, (line) => line.productId)).map(
    ([productId, productLines]) => ({
      productId,
      onHandDelta: getAdjustmentDelta(
        command.direction,
        sumBy(productLines, (line) => line.qty),
      ),
    }),
  );
  const document = { ...command, type, lines };
  return describePostedDocument(tx, document, postStockDocument(tx, document));
}

export function postAdjustment(tx: Transaction, adjustment: CreateAdjustment): Promise<StockDocument> {
  return postQuantities(tx, 'adjustment', adjustment);
}

export function postCounterSale(tx: Transaction, sale: CreateCounterSale): Promise<StockDocument> {
  return postQuantities(tx, 'counter_sale', { ...sale, direction: 'remove' });
}
