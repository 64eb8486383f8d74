import { clamp } from 'es-toolkit';
import { z } from 'zod';

interface Demand {
  productId: string;
  qty: number;
}

export interface Shortage {
  productId: string;
  qtyRequired: number;
  qtyAvailable: number;
}

interface Allocation<Line> {
  lines: (Line & { qtyAllocated: number })[];
  shortages: Shortage[];
}

/** The `data` of an `insufficient_stock` problem. */
export const shortageDataSchema = z.object({
  shortages: z.array(
    z.object({
      productId: z.string(),
      sku: z.string(),
      name: z.string(),
      qtyRequired: z.int(),
      qtyAvailable: z.int(),
      otherLocations: z.array(z.object({ locationId: z.string(), name: z.string(), available: z.int() })),
    }),
  ),
});
export type ShortageData = z.infer<typeof shortageDataSchema>;

/** Distributes each product's supply over `lines` in order. Several lines can share one product. */
export function allocateStock<Line extends Demand>(
  lines: readonly Line[],
  supplyByProductId: ReadonlyMap<string, number>,
): Allocation<Line> {
  const totals = new Map<string, Shortage>();
  const allocatedLines = lines.map((line) => {
    const { productId } = line;
    const qtyAvailable = Math.max(0, supplyByProductId.get(productId) ?? 0);
    const precedingQty = totals.get(productId)?.qtyRequired ?? 0;
    totals.set(productId, { productId, qtyRequired: precedingQty + line.qty, qtyAvailable });
    return { ...line, qtyAllocated: clamp(qtyAvailable - precedingQty, 0, line.qty) };
  });
  const shortages = [...totals.values()].filter((total) => total.qtyRequired > total.qtyAvailable);
  return { lines: allocatedLines, shortages };
}
