import Big from 'big.js';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { createRequiredTextSchema, moneySchema, nonNegativeQtySchema } from '@/domain/common/schemas';
import {
  convertZodError,
  createSourceOrder,
  MAX_SOURCE_NUMBER_LENGTH,
  type SourceOrder,
} from '@/domain/imports/sourceOrder';
import { cleanCell, createDateParser, createInstantConverter, FileError } from '@/server/integrations/tables';

import { getSourceId } from '../orderRows';

const textSchema = z.union([z.string(), z.int()]).transform((value) => String(cleanCell(value)));
const optionalTextSchema = textSchema.nullish().transform((text) => text || null);
const optionalMoneySchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .pipe(moneySchema)
  .transform((amount) => Big(amount).toFixed(2))
  .nullable()
  .default(null);

const documentSchema = z.union([
  z.array(z.unknown()),
  z.object({ orders: z.array(z.unknown()) }).transform(({ orders }) => orders),
]);

const identitySchema = z.object({
  number: textSchema.pipe(createRequiredTextSchema(MAX_SOURCE_NUMBER_LENGTH)),
});

const statusSchema = z.object({
  status: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['open', 'unpaid', 'shipped', 'cancelled']))
    .nullish(),
});

const detailsSchema = z.object({
  customer: z.object({ name: optionalTextSchema, email: optionalTextSchema, phone: optionalTextSchema }),
  shipName: optionalTextSchema,
  shipPhone: optionalTextSchema,
  shipAddress: optionalTextSchema.transform((text) => text ?? ''),
  isPickup: z.boolean().nullish().transform(Boolean),
  currency: optionalTextSchema,
  amountDue: optionalMoneySchema,
  note: optionalTextSchema,
  lines: z.array(
    z
      .object({
        sku: optionalTextSchema,
        title: optionalTextSchema,
        variation: optionalTextSchema,
        qty: z
          .union([z.number(), z.string().trim().regex(/^\d+$/).transform(Number)])
          .pipe(nonNegativeQtySchema),
        unitPrice: optionalMoneySchema,
      })
      .transform((line) => ({ ...line, title: line.title ?? line.sku ?? '' })),
  ),
});

type CreationSchema = z.ZodType<{ createdAt: string | null }>;

function createCreationSchema(timeZone: string): CreationSchema {
  const getDateReadings = createDateParser();
  const instantSchema = z
    .string()
    // With the year first, all readings agree.
    .refine((text) => /^\d{4}\D/.test(text) && getDateReadings(text).length > 0)
    .transform((text) => getDateReadings(text)[0]?.value ?? text)
    .transform(createInstantConverter(timeZone));
  return z.object({ createdAt: instantSchema.nullable().default(null) });
}

function readOrder(value: unknown, creationSchema: CreationSchema): SourceOrder {
  const parseOptions = { reportInput: true };
  let sourceNumber: string | null = null;
  try {
    sourceNumber = identitySchema.parse(value, parseOptions).number;
    const sourceId = getSourceId(sourceNumber);
    const status = statusSchema.parse(value, parseOptions).status ?? 'open';
    if (status !== 'open') return { outcome: 'skip', sourceId, sourceNumber, skipReason: status };
    const details = detailsSchema.parse(value, parseOptions);
    const { createdAt } = creationSchema.parse(value, parseOptions);
    return createSourceOrder({ ...details, sourceId, sourceNumber, createdAt });
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const sourceId = sourceNumber && getSourceId(sourceNumber);
    return { outcome: 'error', sourceId, sourceNumber, problem: convertZodError(error) };
  }
}

/** Fails the orders that share a number and differ, since all but the first would pass as duplicates. */
function refuseConflictingOrders(orders: SourceOrder[]): SourceOrder[] {
  const lastOrdersById = new Map(orders.map((order) => [order.sourceId, order]));
  const conflictingIds = new Set(
    orders
      .filter((order) => !isEqual(order, lastOrdersById.get(order.sourceId)))
      .map((order) => order.sourceId),
  );
  return orders.map((order) => {
    const { sourceId, sourceNumber } = order;
    if (sourceId === null || !conflictingIds.has(sourceId)) return order;
    const problem = { code: 'conflicting_values', row: null, column: 'number', value: sourceNumber } as const;
    return { outcome: 'error', sourceId, sourceNumber, problem };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError({ code: 'malformed_json' }, { cause: error });
  }
}

/** Reads Loadbay's own JSON form of orders; see docs/import-formats.md. Throws `FileError`. */
export function readJsonOrders(text: string, timeZone: string): SourceOrder[] {
  const document = documentSchema.safeParse(parseJson(text));
  if (!document.success) throw new FileError({ code: 'unknown_order_format' });
  const creationSchema = createCreationSchema(timeZone);
  return refuseConflictingOrders(document.data.map((value) => readOrder(value, creationSchema)));
}
