import type { Violation } from '@/domain/api/problems';
import { sumQty } from '@/domain/common/quantities';
import { isBinInRange } from '@/domain/inventory/binCodes';

import type { LineStatus, Stocktake, StocktakeCount } from './schemas';

type StocktakeScope = Pick<Stocktake, 'fromBinCode' | 'toBinCode'>;

/** The statuses of the lines that reach the ledger. */
export const POSTED_LINE_STATUSES: readonly LineStatus[] = ['matched', 'variance', 'zeroed'];

export function isBinInScope(binCode: string | null, { fromBinCode, toBinCode }: StocktakeScope): boolean {
  if (fromBinCode === null || toBinCode === null) return true;
  return binCode !== null && isBinInRange(binCode, { fromBinCode, toBinCode });
}

/** `openStocktakes` are those of the same location. */
export function validateNoOverlap(
  scope: StocktakeScope,
  openStocktakes: readonly (StocktakeScope & Pick<Stocktake, 'id' | 'number'>)[],
): Violation | null {
  const overlapping = openStocktakes.find(
    (other) => isBinInScope(scope.fromBinCode, other) || isBinInScope(other.fromBinCode, scope),
  );
  if (!overlapping) return null;
  const { id, number } = overlapping;
  return {
    code: 'stocktake_overlap',
    detail: `the requested bins overlap open stocktake ${number}`,
    data: { id, number },
  };
}

export function validateStocktakeIsOpen({
  number,
  status,
}: Pick<Stocktake, 'number' | 'status'>): Violation | null {
  if (status === 'open') return null;
  return {
    code: 'stocktake_closed',
    detail: `stocktake ${number} has status ${status}, expected open`,
    data: { number, status },
  };
}

/** Sums the unvoided counts, of `userId` or of everyone. Null when there are none. */
export function sumCounts(counts: readonly StocktakeCount[], userId?: string): number | null {
  const activeCounts = counts.filter((count) => !count.isVoided && (!userId || count.userId === userId));
  return activeCounts.length > 0 ? sumQty(activeCounts) : null;
}

/** Returns `counts` as they will be once a queued correction by `userId` is accepted. */
export function applyCorrection(
  counts: readonly StocktakeCount[],
  userId: string,
  qty: number | null,
): StocktakeCount[] {
  const lastCount = counts.filter((count) => count.userId === userId && !count.isVoided).at(-1);
  return [
    ...counts.map((count) => (count.userId === userId ? { ...count, isVoided: true } : count)),
    ...(lastCount && qty !== null ? [{ ...lastCount, qty }] : []),
  ];
}
