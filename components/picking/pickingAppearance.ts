import { sumBy } from 'es-toolkit';

import { statuses, type StatusAppearance } from '@/constants';
import { getMissingQty, getPickedOrders, getPickItems, getShortItems } from '@/domain/picking/pickList';
import type { PickList, PickListOrder } from '@/domain/picking/schemas';
import { formatNumber } from '@/lib/format';

export const PICKING_HREF = '/warehouse?section=picking';

export const toteStatuses: Record<PickListOrder['status'], StatusAppearance> = {
  picking: { label: 'Picking', tone: 'info', icon: 'shopping-basket' },
  picked: { label: 'Picked', tone: 'success', icon: 'check-circle' },
  short: { label: 'Short', tone: 'warning', icon: 'production-quantity-limits' },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'flag' },
  packed: statuses.order.packed,
  cancelled: statuses.order.cancelled,
  removed: { label: 'Taken off', tone: 'neutral', icon: 'playlist-remove' },
};

export function getListAppearance(list: PickList): StatusAppearance {
  const putBackQty = sumBy(getPickItems(list), (item) => item.qtyToPutBack);
  if (putBackQty > 0)
    return { label: `${formatNumber(putBackQty)} to put back`, tone: 'warning', icon: 'keyboard-return' };
  if (list.status === 'completed') return { ...toteStatuses.picked, label: 'Finished' };
  const shortQty = sumBy(getShortItems(list), getMissingQty);
  if (shortQty > 0) return { ...toteStatuses.short, label: `${formatNumber(shortQty)} short` };
  const isBlocked = list.status === 'picked' && getPickedOrders(list).length === 0;
  return toteStatuses[isBlocked ? 'on_hold' : list.status];
}

export function formatBin(binCode: string | null): string {
  return binCode ? `Bin ${binCode}` : 'No bin';
}

export function getPackHref(list: PickList, { orderId }: PickListOrder): string {
  return `/pack/${orderId}?pickListId=${list.id}`;
}
