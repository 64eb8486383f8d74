import { groupBy, sumBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import type {
  AdjustmentDirection,
  CreateAdjustment,
  CreateCounterSale,
  StockDocument,
  StockDocumentType,
} from '@/domain/inventory/documentSchemas';
import { getAdjustmentDelta } from '@/domain/inventory/stock';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { getStockDocument } from './documentQueries';
import { postStockMovements } from './ledger';
import { stockDocumentLines, stockDocuments } from './tables';
import { resolveScannedLines } from './unresolvedScans';

interface NewStockDocument {
  type: StockDocumentType;
  locationId: string;
  reason?: string;
  lines: readonly { productId: string; onHandDelta: number; qtyCounted?: number; occurredAt?: string }[];
}

/** Stores the document and posts one movement per line. */
export async function postStockDocument(
  tx: Transaction,
  { type, locationId, reason, lines }: NewStockDocument,
): Promise<Pick<StockDocument, 'id'>> {
  const id = createId();
  const document = { id, type, locationId, reason, occurredAt: tx.occurredAt, createdBy: tx.actor?.id };
  tx.pipelineStatement(() => insertRows(tx.db, stockDocuments, [document]));
  await postStockMovements(
    tx,
    lines.map((line) => ({ ...line, type, locationId, sourceType: 'stock_document', sourceId: id })),
  );
  const lineRows = lines.map((line, seq) => ({ ...line, documentId: id, seq }));
  tx.pipelineStatement(() => insertRows(tx.db, stockDocumentLines, lineRows));
  return { id };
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
  const { id } = await postStockDocument(tx, { ...command, type, lines });
  return getStockDocument(tx.db, id);
}

export function postAdjustment(tx: Transaction, adjustment: CreateAdjustment): Promise<StockDocument> {
  return postQuantities(tx, 'adjustment', adjustment);
}

export function postCounterSale(tx: Transaction, sale: CreateCounterSale): Promise<StockDocument> {
  return postQuantities(tx, 'counter_sale', { ...sale, direction: 'remove' });
}
