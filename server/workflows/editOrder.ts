import { validateVersion } from '@/domain/api/problems';
import type { UpdateOrder } from '@/domain/orders/requests';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation } from '@/server/http/problems';
import { lockOrderWithRoute, type RoutedOrder } from '@/server/modules/deliveries/locks';
import { removeOpenStop } from '@/server/modules/deliveries/orderStops';
import { refreshRoute } from '@/server/modules/deliveries/refresh';
import { saveOrderEdit, type EditOptions, type OrderEdit } from '@/server/modules/orders/editing';
import { resolveEditedLines } from '@/server/modules/orders/lineEditing';

/** Edits an order and keeps its stop consistent with it. */
export async function applyOrderEdit(
  tx: Transaction,
  order: RoutedOrder,
  edit: OrderEdit,
  options: EditOptions,
): Promise<void> {
  const changedFields = await saveOrderEdit(tx, order, edit, options);
  const route = order.openStop?.route;
  if (!route || changedFields.length === 0) return;

  const hasLeftRouteLocation =
    changedFields.includes('fulfillmentLocationId') && order.fulfillmentLocationId !== route.locationId;
  if (hasLeftRouteLocation || order.fulfillmentMethod !== 'own_delivery') await removeOpenStop(tx, order);
  else if (changedFields.some((field) => ['shipAddress', 'lat', 'lng', 'deliveryWindow'].includes(field))) {
    await refreshRoute(tx, route);
  } else tx.recordChange('route', route.id);
}

export async function editOrder(
  tx: Transaction,
  orderId: string,
  { version, allowBackorder, lines, ...fields }: UpdateOrder,
): Promise<void> {
  const order = await lockOrderWithRoute(tx, orderId);
  assertNoViolation(validateVersion(order, version));
  const edit = { ...fields, lines: lines && (await resolveEditedLines(tx.db, order, lines)) };
  await applyOrderEdit(tx, order, edit, { allowBackorder });
}
