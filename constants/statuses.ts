import type { Tone } from './colors';
import type { IconName } from './icons';

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

function defineStatus(label: string, tone: Tone, icon: IconName): StatusAppearance {
  return { label, tone, icon };
}

const delivered = defineStatus('Delivered', 'success', 'check-circle');
const failed = defineStatus('Failed', 'danger', 'error');

/** Props for `StatusChip`, by record type and status: `<StatusChip {...statuses.order[order.status]} />`. */
export const statuses = {
  order: {
    new: defineStatus('New', 'warning', 'inbox'),
    confirmed: defineStatus('Confirmed', 'info', 'check'),
    packed: defineStatus('Packed', 'info', 'inventory-2'),
    labelled: defineStatus('Labelled', 'info', 'label'),
    dispatched: defineStatus('Dispatched', 'transit', 'outbox'),
    out_for_delivery: defineStatus('Out for delivery', 'transit', 'local-shipping'),
    delivered,
    cancelled: defineStatus('Cancelled', 'danger', 'cancel'),
    returned: defineStatus('Returned', 'neutral', 'assignment-return'),
  },
  stop: {
    pending: defineStatus('Pending', 'neutral', 'schedule'),
    arrived: defineStatus('Arrived', 'transit', 'place'),
    delivered,
    failed,
  },
  purchaseOrder: {
    open: defineStatus('Open', 'info', 'inbox'),
    partial: defineStatus('Partial', 'warning', 'timelapse'),
    received: defineStatus('Received', 'success', 'check-circle'),
    closed: defineStatus('Closed', 'neutral', 'lock'),
  },
  label: {
    none: defineStatus('None', 'neutral', 'label-off'),
    pending: defineStatus('Pending', 'warning', 'schedule'),
    ready: defineStatus('Ready', 'success', 'label'),
    failed,
  },
  shipment: {
    ready: defineStatus('Ready', 'info', 'inventory-2'),
    in_transit: defineStatus('In transit', 'transit', 'local-shipping'),
    delivered,
    failed,
  },
  route: {
    draft: defineStatus('Draft', 'neutral', 'edit'),
    active: defineStatus('Active', 'transit', 'route'),
    done: defineStatus('Done', 'success', 'check-circle'),
  },
  return: {
    open: defineStatus('Open', 'warning', 'assignment-return'),
    checked_in: defineStatus('Checked in', 'success', 'check-circle'),
    cancelled: defineStatus('Cancelled', 'danger', 'cancel'),
  },
  transfer: {
    in_transit: defineStatus('In transit', 'transit', 'local-shipping'),
    partial: defineStatus('Partial', 'warning', 'timelapse'),
    received: defineStatus('Received', 'success', 'check-circle'),
    closed_short: defineStatus('Closed short', 'warning', 'flag'),
    cancelled: defineStatus('Cancelled', 'danger', 'cancel'),
  },
  stocktake: {
    open: defineStatus('Counting', 'transit', 'checklist'),
    posted: defineStatus('Posted', 'success', 'check-circle'),
    cancelled: defineStatus('Cancelled', 'danger', 'cancel'),
  },
  stocktakeLine: {
    uncounted: defineStatus('Not counted', 'neutral', 'schedule'),
    recount: defineStatus('Recount', 'warning', 'replay'),
    matched: defineStatus('Matches', 'success', 'check'),
    variance: defineStatus('Difference', 'warning', 'exposure'),
    skipped: defineStatus('Left as is', 'neutral', 'block'),
    superseded: defineStatus('Counted since', 'info', 'fact-check'),
    zeroed: defineStatus('Set to zero', 'danger', 'exposure-zero'),
  },
  flag: {
    lowStock: defineStatus('Low stock', 'warning', 'trending-down'),
    needsReview: defineStatus('Needs review', 'warning', 'flag'),
    flagged: defineStatus('Flagged', 'warning', 'flag'),
    noGps: defineStatus('No GPS', 'warning', 'gps-off'),
    queued: defineStatus('Queued', 'warning', 'cloud-upload'),
  },
};
