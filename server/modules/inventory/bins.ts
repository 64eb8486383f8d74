import { sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/domain/api/pagination';
import type { AssignBin, Bin, BinListQuery } from '@/domain/inventory/binEndpoints';
import type { Product } from '@/domain/inventory/schemas';
import type { Database } from '@/server/db/pool';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import { selectPage } from '@/server/http/pagination';

import { updateStockSettings } from './stockSettings';
import { naturalBinCode, stockLevels } from './tables';
import { resolveScannedLines } from './unresolvedScans';

function matchBinPrefix(prefix: string): SQL {
  const condition = sql`and starts_with(bin_code, ${prefix})`;
  // The codes that continue a number are not adjacent in natural order. `offset 0` selects the index of bin codes.
  if (/\p{N}$/u.test(prefix)) return sql`${condition} offset 0`;
  // U+FFFF sorts after every other character.
  return sql`${condition} and ${naturalBinCode} >= ${prefix} and ${naturalBinCode} < ${`${prefix}\uffff`}`;
}

export function listBins(db: Database, query: BinListQuery): Promise<Page<Bin>> {
  const searchClause = query.search ? matchBinPrefix(query.search.toUpperCase()) : undefined;
  return selectPage(query, { columns: { binCode: stockLevels.binCode }, direction: 'asc' }, async (page) => {
    const { rows } = await db.execute<Bin>(sql`
      select bin_code as "binCode", count(*)::int as "productCount"
      from (
        select ${naturalBinCode} as bin_code, product_id from stock_levels
        where location_id = ${query.locationId} and bin_code is not null ${searchClause}
      ) as stock_levels
      where ${page.cursorCondition ?? sql`true`}
        and not exists (select from products where id = product_id and archived_at is not null)
      group by bin_code order by bin_code limit ${page.limit}`);
    return rows;
  });
}

export async function assignBin(tx: Transaction, assignment: AssignBin): Promise<Product> {
  const { locationId, binCode, unresolvedScan } = assignment;
  const unresolvedScans = unresolvedScan && [{ ...unresolvedScan, scanCount: 1 }];
  const productId =
    assignment.productId ??
    getOnlyRow(await resolveScannedLines(tx.db, { locationId, unresolvedScans })).productId;
  return updateStockSettings(tx, { productId, locationId }, { binCode });
}
