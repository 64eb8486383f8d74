import { sql } from 'drizzle-orm';

import type { Database } from '@/server/db/pool';
import { products } from '@/server/modules/inventory/tables';

import type { ImportRun } from './importRun';

interface SkuRecord {
  row: number;
  sku: string;
}

type StoredProduct = Pick<typeof products.$inferSelect, 'id' | 'sku' | 'unitCost' | 'archivedAt'>;

/** Throws the `CellError` that refuses `record` unless it identifies exactly one product. */
export type ProductResolver = (record: SkuRecord) => StoredProduct;

/**
 * A spreadsheet saves the SKU `007` as `7`. Maps each numeric SKU that no product has to the stored SKUs that
 * differ from it only by leading zeros, other than those that the file also lists.
 */
export async function findPaddedSkus(
  db: Database,
  records: readonly SkuRecord[],
  run: ImportRun,
): Promise<Map<string, string[]>> {
  const numericSkus = records.map(({ sku }) => sku).filter((sku) => /^[1-9]\d*$/.test(sku));
  if (numericSkus.length === 0) return new Map();
  const { rows } = await db.execute<{ sku: string; paddedSkus: string[] }>(sql`
    select ltrim(sku, '0') as sku, json_agg(sku) as "paddedSkus" from products as padded
    where sku like '0%' and ltrim(sku, '0') = any(${sql.param(numericSkus)})
      and not exists (select from products where upper(sku) = ltrim(padded.sku, '0'))
    group by 1`);
  return new Map(rows.map((row) => [row.sku, row.paddedSkus.filter((sku) => !run.paddedSkus.has(sku))]));
}

/** Returns the stored form of the record's SKU. In a file that kept other zeros, `7` may not mean `007`. */
export function restoreLeadingZeros(
  { report, paddedSkus }: ImportRun,
  record: SkuRecord,
  candidatesBySku: ReadonlyMap<string, string[]>,
): string {
  const [candidate, otherCandidate] = candidatesBySku.get(record.sku) ?? [];
  if (!candidate) return record.sku;
  if (otherCandidate || paddedSkus.size > 0) throw report.createError(record, 'sku', 'missing_leading_zeros');
  return candidate;
}

export async function createProductResolver(
  db: Database,
  records: readonly SkuRecord[],
  run: ImportRun,
): Promise<{ productIds: string[]; resolveProduct: ProductResolver }> {
  const candidatesBySku = await findPaddedSkus(db, records, run);
  const skus = [
    ...records.map((record) => record.sku.toUpperCase()),
    ...[...candidatesBySku.values()].flat(),
  ];
  const { id, sku, unitCost, archivedAt } = products;
  const rows = await db
    .select({ id, sku, unitCost, archivedAt })
    .from(products)
    .where(sql`upper(sku) = any(${sql.param(skus)})`);
  const productsBySku = new Map(rows.map((row) => [row.sku.toUpperCase(), row]));

  function resolveProduct(record: SkuRecord): StoredProduct {
    const product = productsBySku.get(restoreLeadingZeros(run, record, candidatesBySku).toUpperCase());
    if (!product) throw run.report.createError(record, 'sku', 'unknown_product');
    return product;
  }
  return { productIds: rows.map((row) => row.id), resolveProduct };
}
