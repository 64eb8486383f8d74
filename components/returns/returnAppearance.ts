import { compact, uniqBy } from 'es-toolkit';

import { statuses, type StatusAppearance } from '@/constants';
import { sumQty } from '@/domain/common/quantities';
import { sumConditionQty } from '@/domain/returns/rules';
import type { CustomerReturn, ReturnLine, ReturnLineInput } from '@/domain/returns/schemas';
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

/** For example "2 back into stock, 1 damaged". */
export function summarizeConditions(lines: readonly ReturnLineInput[]): string {
  const resellableQty = sumConditionQty(lines, 'resellable');
  const damagedQty = sumConditionQty(lines, 'damaged');
  return compact([
    `${resellableQty > 0 ? formatNumber(resellableQty) : 'Nothing'} back into stock`,
    damagedQty > 0 && `${formatNumber(damagedQty)} damaged`,
  ]).join(', ');
}
