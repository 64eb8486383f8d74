import type { IconName } from '@/constants';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { joinDetails } from '@/lib/format';

export function formatOrderNumbers({ number, sourceNumber }: DispatchOrder): string {
  return joinDetails([number, sourceNumber]);
}

/** Says who takes the boxes from the loading bay. */
export function describeHandover(order: DispatchOrder): { icon: IconName; text: string } {
  switch (order.fulfillmentMethod) {
    case 'carrier':
      return { icon: 'local-post-office', text: order.carrierName ?? 'Carrier' };
    case 'pickup':
      return { icon: 'storefront', text: 'Customer pickup' };
    case 'own_delivery':
      return {
        icon: 'local-shipping',
        text: order.driverName ? `Driver ${order.driverName}` : 'Own delivery',
      };
  }
}
