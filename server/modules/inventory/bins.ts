import { sql } from 'drizzle-orm';

import { compareBinCodes } from '@/domain/inventory/binCodes';
import type { AssignBin, Bin } from '@/domain/inventory/binEndpoints';
import type { Product } from '@/domain/inventory/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { updateStockSettings } from './stockSettings';
import { resolveScannedLines } from './unresolvedScans';

export async function listBins(db: Database, locationId: string): Promise<Bin[]> {
  const { rows } = await db.execute<Bin>(sql`
    select bin_code as "binCode", count(*)::int as "productCount"
    from stock_levels join products on products.id = product_id
    where location_id = ${locationId} and bin_code is not null and archived_at is null
    group by bin_code order by bin_code`);
  return rows.sort((left, right) => compareBinCodes(left.binCode, right.binCode));
}

export async function assignBin(tx: Transaction, assignment: AssignBin): Promise<Product> {
  const { locationId, binCode, unresolvedScan } = assignment;
  const unresolvedScans = unresolvedScan && [{ ...unresolvedScan, scanCount: 1 }];
  const productId =
    assignment.productId ??
    getOnlyRow(await resolveScannedLines(tx.db, { locationId, unresolvedScans })).productId;
  return updateStockSettings(tx, { productId, locationId }, { binCode });
}
