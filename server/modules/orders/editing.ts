import { eq } from 'drizzle-orm';
import { isEqual, pick, uniq } from 'es-toolkit';

import { isLabelInvalidated, validateOrderEdit } from '@/domain/orders/editRules';
import { hasRequiredAddress, orderFieldsSchema, type OrderField } from '@/domain/orders/requests';
import type { Transaction } from '@/server/db/transaction';
import { assertNoViolation, createInputError, createUnknownReferenceError } from '@/server/http/problems';
import { locations } from '@/server/modules/locations/tables';

import { requestLabel } from './labels';
import { reallocateReservation, saveOrderLines, type ReplacementLine } from './lineEditing';
import { recordOrderEvent, transitionOrder, updateOrder, type LockedOrder } from './lockedOrders';
import { updateShipment } from './shipments';

/** An undefined field is left unchanged. */
export type OrderEdit = Partial<Pick<LockedOrder, Exclude<OrderField, 'lines'>>> & {
  lines?: ReplacementLine[];
};

export interface EditOptions {
  allowBackorder: boolean;
  eventType?: 'edit' | 'map_sku' | 'change_at_source';
}

/** The words of the history entry. */
const fieldLabels: Record<OrderField, string> = {
  customerId: 'customer',
  channel: 'channel',
  fulfillmentMethod: 'delivery method',
  fulfillmentLocationId: 'location',
  shipName: 'recipient',
  shipPhone: 'phone',
  shipAddress: 'address',
  lat: 'map position',
  lng: 'map position',
  dueDate: 'due date',
  deliveryWindow: 'delivery window',
  amountDue: 'amount to collect',
  note: 'note',
  customerReference: "customer's reference",
  lines: 'items',
};

/** Amounts compare as numbers, because `7.5` and `7.50` are the same value. */
function getComparableValue(source: OrderEdit, field: OrderField): unknown {
  if (field === 'lines')
    return source.lines?.map((line) => [line.productId ?? line.sourceSku, line.qty, Number(line.unitPrice)]);
  return field === 'amountDue' ? source.amountDue && Number(source.amountDue) : source[field];
}

function getChangedFields(order: LockedOrder, edit: OrderEdit): OrderField[] {
  return orderFieldsSchema
    .keyof()
    .options.filter(
      (field) =>
        edit[field] !== undefined &&
        !isEqual(getComparableValue(edit, field), getComparableValue(order, field)),
    );
}

function describeEdit(order: LockedOrder, changedFields: readonly OrderField[]): string {
  const summary = `Changed: ${uniq(changedFields.map((field) => fieldLabels[field])).join(', ')}.`;
  const hasPreviousAddress = changedFields.includes('shipAddress') && order.shipAddress !== '';
  return hasPreviousAddress ? `${summary} Previous address: ${order.shipAddress}` : summary;
}

/** A new address discards the old position, unless the edit supplies one. */
function getPositionChanges(
  edit: OrderEdit,
  changedFields: readonly OrderField[],
): Pick<OrderEdit, 'lat' | 'lng'> {
  if (edit.lat !== undefined || edit.lng !== undefined)
    return { lat: edit.lat ?? null, lng: edit.lng ?? null };
  return changedFields.includes('shipAddress') ? { lat: null, lng: null } : {};
}

/** Voids a labelled order's label, which returns it to `packed` with a new label pending. */
export async function replaceLabel(tx: Transaction, order: LockedOrder): Promise<void> {
  await transitionOrder(tx, order, 'void_label', { changes: { labelStatus: 'none' } });
  await updateShipment(tx, order, { voidedAt: tx.occurredAt });
  await requestLabel(tx, order, {});
}

async function repeatLabelRequest(tx: Transaction, order: LockedOrder): Promise<void> {
  if (order.status === 'labelled') return replaceLabel(tx, order);
  await updateOrder(tx, order, { labelStatus: 'none' });
  await requestLabel(tx, order, {});
}

/** Stores an edit with its effects on the reservation and label. Returns the fields whose values changed. */
export async function saveOrderEdit(
  tx: Transaction,
  order: LockedOrder,
  edit: OrderEdit,
  { allowBackorder, eventType = 'edit' }: EditOptions,
): Promise<OrderField[]> {
  const changedFields = getChangedFields(order, edit);
  assertNoViolation(validateOrderEdit(order, changedFields));
  if (changedFields.length === 0) return changedFields;

  const { lines: changedLines, ...fields } = pick(edit, changedFields);
  if (!hasRequiredAddress({ ...order, ...fields }) && hasRequiredAddress(order)) {
    const detail = 'must not be empty unless fulfillmentMethod is pickup';
    throw createInputError([{ field: 'shipAddress', code: 'required', detail }]);
  }

  let lines = changedLines;
  if (order.status === 'confirmed' && (lines || fields.fulfillmentLocationId)) {
    const locationId = fields.fulfillmentLocationId ?? order.fulfillmentLocationId;
    if ((await tx.db.$count(locations, eq(locations.id, locationId))) === 0) {
      throw createUnknownReferenceError('fulfillmentLocationId', locationId);
    }
    lines = await reallocateReservation(tx, order, lines ?? order.lines, { locationId, allowBackorder });
  }
  await recordOrderEvent(tx, order, eventType, {
    note: describeEdit(order, changedFields),
    changes: {
      ...fields,
      ...getPositionChanges(edit, changedFields),
      ...(lines && (await saveOrderLines(tx, order, lines))),
    },
  });
  if (isLabelInvalidated(order, changedFields)) await repeatLabelRequest(tx, order);
  return changedFields;
}
