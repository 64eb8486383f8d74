import type { MenuAction } from '@/components/core';
import type { OrderSummary } from '@/domain/orders/schemas';
import { validatePickable } from '@/domain/picking/rules';
import { useStartPicking } from '@/hooks/picking/useStartPicking';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { usePermission } from '@/hooks/useSession';

/** Of a selection that spans locations, it picks the orders of the user's own, else of the first order's. */
export function useBulkPickAction(orders: readonly OrderSummary[]): MenuAction & { count: number } {
  const canPick = usePermission('warehouse.operate');
  const { defaultLocationId } = useDefaultLocation();
  const { startPicking } = useStartPicking();
  const pickableOrders = orders.filter(
    (order) => canPick && !validatePickable(order, order.fulfillmentLocationId),
  );
  const locationIds = pickableOrders.map((order) => order.fulfillmentLocationId);
  const locationId = locationIds.find((id) => id === defaultLocationId) ?? locationIds[0];
  const orderIds = pickableOrders
    .filter((order) => order.fulfillmentLocationId === locationId)
    .map((order) => order.id);
  return {
    icon: 'checklist',
    label: 'Pick',
    count: orderIds.length,
    onPress: () => locationId && void startPicking(locationId, orderIds),
  };
}
