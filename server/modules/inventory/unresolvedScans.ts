import { cleanScanText } from '@/domain/barcodes/scan';
import type { StockCommand } from '@/domain/inventory/documentSchemas';
import type { Database } from '@/server/db/pool';
import { ProblemError } from '@/server/http/problems';

import { matchScannedProducts } from './queries';

interface ScannedLine {
  productId: string;
  qty: number;
  occurredAt?: string;
}

/** Converts a command's `unresolvedScans` to lines, in units. Several can have the same product. */
export async function resolveScannedLines(
  db: Database,
  { unresolvedScans = [], skipUnknownCodes }: StockCommand,
): Promise<ScannedLine[]> {
  const matches = await matchScannedProducts(db, unresolvedScans);
  const codes = unresolvedScans.flatMap((scan, scanIndex) =>
    matches[scanIndex] ? [] : cleanScanText(scan.text),
  );
  if (codes.length > 0 && !skipUnknownCodes) {
    const detail = `unresolvedScans match no product: ${codes.join(', ')}`;
    throw new ProblemError({ code: 'unknown_codes', detail, data: { codes } });
  }
  return unresolvedScans.flatMap(({ scanCount, occurredAt }, scanIndex) => {
    const match = matches[scanIndex];
    return match ? { productId: match.product.id, qty: match.qty * scanCount, occurredAt } : [];
  });
}
