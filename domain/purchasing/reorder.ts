import { addDays } from '@/domain/common/dates';
import { MAX_QTY } from '@/domain/common/schemas';

import {
  reorderReasonSchema,
  type ReorderReason,
  type ReorderSuggestion,
  type StockOutlook,
} from './schemas';

/** Sales are measured over this many days, and a suggested order lasts as long again after it arrives. */
export const SALES_PERIOD_DAYS = 28;

/** The assumed time from ordering to delivery. */
export const LEAD_TIME_DAYS = 7;

export function getDefaultExpectedDate(today: string): string {
  return addDays(today, LEAD_TIME_DAYS);
}

/**
 * Suggests an order when stock, with everything incoming, would be at or below the reorder point after
 * `LEAD_TIME_DAYS` of sales. Once `qtySuggested` is incoming, the product is not suggested again.
 */
export function suggestReorder(
  outlook: StockOutlook,
): Pick<ReorderSuggestion, 'qtySuggested' | 'reasons'> | null {
  const { available, reorderPoint, qtyBackordered, qtySold, qtyIncoming } = outlook;
  const leadTimeDemand = Math.ceil((qtySold * LEAD_TIME_DAYS) / SALES_PERIOD_DAYS);
  const projectedQty = available + qtyIncoming - qtyBackordered - leadTimeDemand;
  const targetQty = reorderPoint + Math.max(reorderPoint, qtySold);
  if (projectedQty > reorderPoint || projectedQty >= targetQty) return null;

  const isApplicableByReason: Record<ReorderReason, boolean> = {
    backorder: qtyBackordered > 0,
    low_stock: available <= reorderPoint,
    recent_sales: qtySold > 0,
  };
  return {
    qtySuggested: Math.min(targetQty - projectedQty, MAX_QTY),
    reasons: reorderReasonSchema.options.filter((reason) => isApplicableByReason[reason]),
  };
}

export interface SupplierGroup<Line extends { supplier: string | null }> {
  supplier: Line['supplier'];
  lines: Line[];
}

/** Ignores letter case, and names each group as its first line does. */
export function groupBySupplier<Line extends { supplier: string | null }>(
  lines: readonly Line[],
): SupplierGroup<Line>[] {
  const groups = new Map<string | undefined, SupplierGroup<Line>>();
  for (const line of lines) {
    const key = line.supplier?.toLowerCase();
    const group: SupplierGroup<Line> = groups.get(key) ?? { supplier: line.supplier, lines: [] };
    group.lines.push(line);
    groups.set(key, group);
  }
  return [...groups.values()];
}
