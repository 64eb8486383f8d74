import { sql } from 'drizzle-orm';

import { sortByBinCode } from '@/domain/inventory/binCodes';
import type { AssignBin, Bin } from '@/domain/inventory/binEndpoints';
import type { Product } from '@/domain/inventory/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { updateStockSettings } from './stockSettings';
import { resolveScannedLines } from './unresolvedScans';

/** Subtracts the archived products, so that the levels are counted from an index without a join. */
export async function listBins(db: Database, locationId: string): Promise<Bin[]> {
  const levels = sql`from stock_levels where location_id = ${locationId} and bin_code is not null`;
  const { rows } = await db.execute<Bin>(sql`
    select bin_code as "binCode", sum(product_count)::int as "productCount"
    from (
      select bin_code, count(*)::int as product_count ${levels} group by bin_code
      union all
      select bin_code, -1 ${levels} and product_id = any(array(select id from products where archived_at is not null))
    ) as counts
    group by bin_code having sum(product_count) > 0 order by bin_code`);
  return sortByBinCode(rows);
}

export async function assignBin(tx: Transaction, assignment: AssignBin): Promise<Product> {
  const { locationId, binCode, unresolvedScan } = assignment;
  const unresolvedScans = unresolvedScan && [{ ...unresolvedScan, scanCount: 1 }];
  const productId =
    assignment.productId ??
    getOnlyRow(await resolveScannedLines(tx.db, { locationId, unresolvedScans })).productId;
  return updateStockSettings(tx, { productId, locationId }, { binCode });
}
