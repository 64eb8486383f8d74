import { uniqBy } from 'es-toolkit';

import { statuses, type StatusAppearance } from '@/constants';
import { sumQty } from '@/domain/returns/rules';
import type { CustomerReturn, ReturnLine } from '@/domain/returns/schemas';
import { formatCount, formatNumber } from '@/lib/format';

export const conditionAppearances = {
  resellable: { label: 'Resellable', tone: 'success', icon: 'sell' },
  damaged: { label: 'Damaged', tone: 'danger', icon: 'broken-image' },
} as const;

export function getReturnHref(id: string): string {
  return `/return/${id}`;
}

export function getReturnStatus({ status }: CustomerReturn, isQueued: boolean): StatusAppearance {
  return isQueued ? statuses.flag.queued : statuses.return[status];
}

/** For example "2 × Stoneware mug and 1 other product". */
export function summarizeLines(lines: readonly ReturnLine[]): string {
  const [firstLine, ...otherProducts] = uniqBy(lines, (line) => line.productId);
  const qty = sumQty(lines.filter((line) => line.productId === firstLine?.productId));
  const summary = `${formatNumber(qty)} × ${firstLine?.name}`;
  return otherProducts.length > 0
    ? `${summary} and ${formatCount(otherProducts.length, 'other product')}`
    : summary;
}
