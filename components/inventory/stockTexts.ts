import type { IconName } from '@/constants';
import type { MovementSourceType, MovementType } from '@/domain/inventory/stock';
import { formatNumber } from '@/lib/format';

export const movementAppearances: Record<MovementType, { label: string; icon: IconName }> = {
  reservation: { label: 'Reserved', icon: 'lock' },
  release: { label: 'Released', icon: 'lock-open' },
  dispatch: { label: 'Dispatched', icon: 'outbox' },
  restock: { label: 'Restocked', icon: 'unarchive' },
  receipt: { label: 'Received', icon: 'move-to-inbox' },
  receipt_reversal: { label: 'Receipt reversed', icon: 'undo' },
  return: { label: 'Returned', icon: 'assignment-return' },
  count: { label: 'Count', icon: 'fact-check' },
  count_correction: { label: 'Already in count', icon: 'fact-check' },
  adjustment: { label: 'Adjustment', icon: 'exposure' },
  write_off: { label: 'Written off', icon: 'delete' },
  counter_sale: { label: 'Counter sale', icon: 'point-of-sale' },
  transfer_out: { label: 'Transfer out', icon: 'north-east' },
  transfer_in: { label: 'Transfer in', icon: 'south-west' },
};

const pathsBySourceType: Record<MovementSourceType, string> = {
  order: '/order',
  purchase_order: '/purchase-order',
  return: '/return',
  transfer: '/transfer',
  stock_document: '/stock/document',
};

export function getSourceHref(source: { sourceType: MovementSourceType; sourceId: string }): string {
  return `${pathsBySourceType[source.sourceType]}/${source.sourceId}`;
}

export function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;
}

export function formatDifference(difference: number): string {
  if (difference === 0) return 'Matches';
  return `${formatNumber(Math.abs(difference))} ${difference > 0 ? 'over' : 'short'}`;
}

export function formatPackQty(packQty: number): string {
  return packQty === 1 ? 'Single item' : `Pack of ${formatNumber(packQty)}`;
}
