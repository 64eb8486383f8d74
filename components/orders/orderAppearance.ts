import { compact } from 'es-toolkit';

import { statuses, type IconName, type StatusAppearance } from '@/constants';
import { fulfillmentMethodSchema, type FulfillmentMethod, type OrderSummary } from '@/domain/orders/schemas';

export const methodAppearances: Record<FulfillmentMethod, { label: string; icon: IconName }> = {
  own_delivery: { label: 'Own delivery', icon: 'local-shipping' },
  carrier: { label: 'Carrier', icon: 'local-post-office' },
  pickup: { label: 'Pickup', icon: 'storefront' },
};

export const methodOptions = fulfillmentMethodSchema.options.map((value) => ({
  value,
  ...methodAppearances[value],
}));

/** The conditions that need attention, shown beside an order's status. */
export function getOrderFlags(order: OrderSummary): StatusAppearance[] {
  return compact<StatusAppearance | false>([
    order.needsReview && statuses.flag.needsReview,
    order.isBackordered && { label: 'Backordered', tone: 'warning', icon: 'hourglass-empty' },
    order.labelStatus === 'pending' && { ...statuses.label.pending, label: 'Label pending' },
    order.labelStatus === 'failed' && { ...statuses.label.failed, label: 'Label failed' },
    order.isPartlyReturned && { label: 'Partly returned', tone: 'neutral', icon: 'assignment-return' },
  ]);
}

export const queuedDispatchFlag: StatusAppearance = { ...statuses.flag.queued, label: 'Dispatch queued' };
