import type { Violation } from '@/domain/api/problems';

import type { OrderField } from './requests';
import type { Order } from './schemas';
import { createInvalidTransition, isTransitionAllowed } from './transitions';

type EditableOrder = Pick<Order, 'number' | 'status' | 'fulfillmentMethod' | 'connectionId'>;

export function isBeforePacking({ status }: Pick<Order, 'status'>): boolean {
  return status === 'new' || status === 'confirmed';
}

export function isBeforeDispatch({ status }: Pick<Order, 'status'>): boolean {
  return isTransitionAllowed(status, 'cancel');
}

export function isOrderOpen({ status }: Pick<Order, 'status'>): boolean {
  return status !== 'delivered' && status !== 'cancelled' && status !== 'returned';
}

/** A carrier's parcel cannot be redirected once it has left. The company's own driver can be. */
function isDestinationEditable(order: EditableOrder): boolean {
  return order.fulfillmentMethod === 'own_delivery' ? isOrderOpen(order) : isBeforeDispatch(order);
}

const editConditions: Record<OrderField, (order: EditableOrder) => boolean> = {
  lines: isBeforePacking,
  customerId: isBeforePacking,
  fulfillmentLocationId: isBeforePacking,
  fulfillmentMethod: isBeforeDispatch,
  shipName: isDestinationEditable,
  shipPhone: isDestinationEditable,
  shipAddress: isDestinationEditable,
  lat: isDestinationEditable,
  lng: isDestinationEditable,
  deliveryWindow: isDestinationEditable,
  amountDue: isDestinationEditable,
  dueDate: isOrderOpen,
  note: isOrderOpen,
  customerReference: isOrderOpen,
  // The channel is part of the key that makes an import idempotent.
  channel: (order) => isOrderOpen(order) && order.connectionId === null,
};

export function canEditOrderField(order: EditableOrder, field: OrderField): boolean {
  return editConditions[field](order);
}

export function validateOrderEdit(
  order: EditableOrder,
  changedFields: readonly OrderField[],
): Violation | null {
  if (!isOrderOpen(order)) return createInvalidTransition(order, 'edit');
  const readOnlyFields = changedFields.filter((field) => !canEditOrderField(order, field));
  return readOnlyFields.length > 0
    ? createInvalidTransition(order, `edit of ${readOnlyFields.join(', ')}`)
    : null;
}

const LABEL_FIELDS: readonly OrderField[] = ['shipName', 'shipPhone', 'shipAddress', 'amountDue'];

/** Whether the edit invalidates the label that the order has or waits for. */
export function isLabelInvalidated(
  order: Pick<Order, 'status' | 'labelStatus'>,
  changedFields: readonly OrderField[],
): boolean {
  if (order.labelStatus === 'none') return false;
  return (
    changedFields.includes('fulfillmentMethod') ||
    (order.status === 'labelled' && changedFields.some((field) => LABEL_FIELDS.includes(field)))
  );
}
