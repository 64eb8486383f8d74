import { uniqBy } from 'es-toolkit';

import { sumCounts } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeCount, StocktakeLine } from '@/domain/stocktakes/schemas';
import { formatCount, formatNumber } from '@/lib/format';

export function formatScope({ locationName, fromBinCode, toBinCode }: Stocktake): string {
  if (fromBinCode === null) return locationName;
  return `${locationName} · bins ${fromBinCode}${toBinCode === fromBinCode ? '' : ` to ${toBinCode}`}`;
}

export function formatProgress({ totals: { lineCount, uncountedLineCount } }: Stocktake): string {
  return `${formatNumber(lineCount - uncountedLineCount)} of ${formatCount(lineCount, 'product')} done`;
}

/** Returns each person's sum, such as "12 by you, 5 by Will Hartley". Empty without any count. */
export function formatCounters(counts: readonly StocktakeCount[], currentUserId: string): string {
  return uniqBy(counts, (count) => count.userId)
    .flatMap(({ userId, userName }) => {
      const qty = sumCounts(counts, userId);
      return qty === null ? [] : `${formatNumber(qty)} by ${userId === currentUserId ? 'you' : userName}`;
    })
    .join(', ');
}

/** Describes why the line needs review, or why it does not post. */
export function getLineWarning({ status, hasMoved, isOutOfRange, binCode }: StocktakeLine): string | null {
  if (status === 'superseded')
    return 'It has been counted again outside this stocktake, and that count stands.';
  if (isOutOfRange) {
    const binText = binCode ? `It is kept in bin ${binCode}` : 'It has no bin';
    return `${binText}, so this may not be all of it. Use the count only if it is.`;
  }
  if (status === 'uncounted' && hasMoved)
    return 'Its stock or its bin has changed since this stocktake began.';
  if (status === 'variance' && hasMoved) return 'Its stock changed between two counts. A recount is safest.';
  return null;
}
