import { isEqual, pick, pickBy } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { sumLineValues } from '@/domain/common/money';
import { MAX_LINE_COUNT, moneySchema, qtySchema } from '@/domain/common/schemas';
import type { Customer } from '@/domain/customers/schemas';
import { getPosition } from '@/domain/deliveries/checkIn';
import { addressCheck, orderFieldsSchema } from '@/domain/orders/requests';
import {
  channelSchema,
  deliveryWindowSchema,
  fulfillmentMethodSchema,
  type Order,
} from '@/domain/orders/schemas';
import { positionSchema } from '@/domain/planning/requests';

const lineValuesSchema = z.object({
  /** Not `id`, which `useFieldArray` uses for its own keys. */
  lineId: z.string().optional(),
  productId: z.string().nullable(),
  sku: z.string().nullable(),
  name: z.string(),
  qty: z.number(),
  unitPrice: z.string(),
});
export type LineValues = z.infer<typeof lineValuesSchema>;

/** What the form holds at any moment, valid or not. JSON stores the NaN of an invalid quantity as null. */
export const orderValuesSchema = z.object({
  customerId: z.string(),
  customerName: z.string(),
  channel: channelSchema,
  fulfillmentMethod: fulfillmentMethodSchema,
  fulfillmentLocationId: z.string(),
  shipName: z.string().nullish(),
  shipPhone: z.string().nullish(),
  shipAddress: z.string(),
  /** Applies only while `shipAddress` equals its `address`, so that it never follows to another address. */
  pin: positionSchema.extend({ address: z.string() }).nullish(),
  dueDate: z.string().nullish(),
  deliveryWindow: z.object({ start: z.string().nullable(), end: z.string().nullable() }),
  amountDue: z.string().nullish(),
  note: z.string().nullish(),
  customerReference: z.string().nullish(),
  lines: z.array(lineValuesSchema.extend({ qty: z.number().catch(0) })),
});
export type OrderValues = z.infer<typeof orderValuesSchema>;

const validLineSchema = lineValuesSchema.extend({ qty: qtySchema, unitPrice: moneySchema });

/** Validates the form with the API's rules, and outputs the API's fields. */
export const orderFormSchema = orderFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    customerName: z.string(),
    pin: orderValuesSchema.shape.pin,
    deliveryWindow: orderValuesSchema.shape.deliveryWindow
      .transform(({ start, end }) => (start || end ? { start: start ?? '', end: end ?? '' } : null))
      .pipe(deliveryWindowSchema.nullable()),
    lines: z.array(validLineSchema).min(1).max(MAX_LINE_COUNT),
  })
  .check(addressCheck);
export type ValidOrderValues = z.infer<typeof orderFormSchema>;
export type OrderForm = UseFormReturn<OrderValues, unknown, ValidOrderValues>;

export function getCustomerValues(
  customer: Customer | undefined,
): Pick<OrderValues, 'customerId' | 'customerName' | 'shipAddress'> {
  return {
    customerId: customer?.id ?? '',
    customerName: customer?.name ?? '',
    shipAddress: customer?.defaultAddress ?? '',
  };
}

export function createBlankValues(locationId: string | null, customer: Customer | undefined): OrderValues {
  return {
    ...getCustomerValues(customer),
    channel: 'phone',
    fulfillmentMethod: 'own_delivery',
    fulfillmentLocationId: locationId ?? '',
    shipName: null,
    shipPhone: null,
    pin: null,
    dueDate: null,
    deliveryWindow: { start: null, end: null },
    amountDue: null,
    note: null,
    customerReference: null,
    lines: [],
  };
}

export function getOrderValues(order: Order): OrderValues {
  const position = getPosition(order);
  return orderValuesSchema.parse({
    ...order,
    pin: position && { ...position, address: order.shipAddress.trim() },
    deliveryWindow: order.deliveryWindow ?? { start: null, end: null },
    lines: order.lines.map((line) => ({ ...line, lineId: line.id })),
  });
}

export function getPinCoordinates({
  pin,
  shipAddress,
}: Pick<OrderValues, 'pin' | 'shipAddress'>): Pick<Order, 'lat' | 'lng'> {
  return pin?.address === shipAddress.trim() ? pick(pin, ['lat', 'lng']) : { lat: null, lng: null };
}

/** Omits what belongs to one sale, unmapped lines, and prices that are not in the company's `currency`. */
export function getCopyValues(order: Order, currency: string): OrderValues {
  const lines = order.lines
    .filter((line) => line.productId)
    .map((line) => ({
      ...pick(line, ['productId', 'sku', 'name', 'qty']),
      unitPrice: order.currency === currency ? line.unitPrice : '',
    }));
  const channel = order.connectionId ? 'phone' : order.channel;
  return {
    ...getOrderValues(order),
    channel,
    lines,
    dueDate: null,
    amountDue: null,
    customerReference: null,
  };
}

/** Returns the fields of `values` that differ from `baseValues`. A blank text equals null. */
export function getChangedValues(values: OrderValues, baseValues: OrderValues): Partial<OrderValues> {
  return pickBy(values, (value, name) => !isEqual(value || null, baseValues[name] || null));
}

/** Returns null while a quantity or price is invalid. */
export function sumValidLines(lines: readonly LineValues[]): string | null {
  return lines.every((line) => validLineSchema.safeParse(line).success) ? sumLineValues(lines) : null;
}
