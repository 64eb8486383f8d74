import { once } from 'es-toolkit';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  dateTimeSchema,
  MAX_LINE_COUNT,
  moneySchema,
  nameSchema,
  qtySchema,
} from '@/domain/common/schemas';
import { createCustomerSchema } from '@/domain/customers/schemas';

import type { ValueProblem, ValueProblemCode } from './sourceErrors';

export type SourceSkipReason =
  'unpaid' | 'shipped' | 'cancelled' | 'fulfilled_by_marketplace' | 'nothing_to_ship';

const phoneSchema = createRequiredTextSchema(40).nullable();

const sourceOrderLineSchema = z.object({
  sku: createRequiredTextSchema(200).nullable(),
  title: createRequiredTextSchema(1_000),
  variation: createRequiredTextSchema(2_000).nullable(),
  /** The quantity that is left to ship. */
  qty: qtySchema,
  /** Null when the source states no price. */
  unitPrice: moneySchema.nullable(),
});
export type SourceOrderLine = z.infer<typeof sourceOrderLineSchema>;

export const MAX_SOURCE_NUMBER_LENGTH = 100;

const shippableOrderSchema = z.object({
  outcome: z.literal('ship'),
  /** Unique and stable within one shop. */
  sourceId: createRequiredTextSchema(MAX_SOURCE_NUMBER_LENGTH),
  /** The number that the shop displays. */
  sourceNumber: createRequiredTextSchema(MAX_SOURCE_NUMBER_LENGTH),
  createdAt: dateTimeSchema.nullable(),
  customer: z.object({ name: nameSchema, email: z.string().nullable(), phone: phoneSchema }),
  shipName: nameSchema,
  shipPhone: phoneSchema,
  /** Empty only for a pickup order. */
  shipAddress: createTextSchema(500),
  isPickup: z.boolean(),
  /** Null when the source states none. */
  currency: currencySchema.nullable(),
  /** Cash to collect on delivery. */
  amountDue: moneySchema.nullable(),
  note: createRequiredTextSchema(20_000).nullable(),
  lines: z.array(sourceOrderLineSchema).max(MAX_LINE_COUNT),
});
export type ShippableSourceOrder = z.infer<typeof shippableOrderSchema>;

/** Compiled on first use: a large file validates 100,000 orders. */
const getCompiledOrderSchema = once(() => z.compile(shippableOrderSchema));

export interface SkippedSourceOrder {
  outcome: 'skip';
  sourceId: string;
  sourceNumber: string;
  skipReason: SourceSkipReason;
}

export interface InvalidSourceOrder {
  outcome: 'error';
  /** Null when the identifier itself is missing or unreadable. */
  sourceId: string | null;
  sourceNumber: string | null;
  problem: ValueProblem;
}

/** The normalised form of an order from any file, feed or shop. */
export type SourceOrder = ShippableSourceOrder | SkippedSourceOrder | InvalidSourceOrder;

/** An open order as its source states it, before validation. A line's `qty` may be 0. */
export interface SourceOrderDraft extends Omit<ShippableSourceOrder, 'outcome' | 'customer' | 'shipName'> {
  customer: { name: string | null; email: string | null; phone: string | null };
  shipName: string | null;
}

interface AddressParts {
  streetLines: (string | null)[];
  city: string | null;
  region: string | null;
  postcode: string | null;
  country: string | null;
}

export function formatAddress({ streetLines, city, region, postcode, country }: AddressParts): string {
  const area = [region === city ? null : region, postcode].filter(Boolean).join(' ');
  return [...streetLines, city, area, country]
    .filter(Boolean)
    .join(', ')
    .replace(/[\r\n]+/g, ', ');
}

function getIssueCode(issue: z.core.$ZodIssue): ValueProblemCode {
  if ((issue.input ?? '') === '') return 'missing_value';
  if (issue.code === 'too_big' && issue.origin === 'string') return 'too_long';
  return issue.code === 'too_big' || issue.code === 'too_small' ? 'out_of_range' : 'invalid_value';
}

/** Converts the first issue of an error that was parsed with `reportInput`. */
export function convertZodError({ issues: [issue] }: z.ZodError): ValueProblem {
  const input = issue?.input;
  return {
    code: issue ? getIssueCode(issue) : 'invalid_value',
    row: null,
    column: issue?.path.join('.') || null,
    value: typeof input === 'string' || typeof input === 'number' ? abbreviateValue(input) : null,
  };
}

/** Bounds a refused value and removes NUL, so that the problem can be stored and displayed. */
export function abbreviateValue(value: string | number): string {
  return String(value)
    .replaceAll('\u0000', '')
    .replace(/^([^]{100})[^]+/u, '$1…');
}

/** Marketplaces mask contact details with placeholders such as `--`, which must never match two customers. */
function normalizePhone(phone: string | null): string | null {
  return phone && /[1-9]/.test(phone) ? phone : null;
}

function normalizeEmail(email: string | null): string | null {
  if (email === null) return null;
  return createCustomerSchema.shape.email.safeParse(email).data ?? null;
}

/** Validates an open order. The result is a skip when no line has a quantity left. */
export function createSourceOrder(draft: SourceOrderDraft): SourceOrder {
  const { sourceId, sourceNumber, customer } = draft;
  const lines = draft.lines.filter((line) => line.qty !== 0);
  if (lines.length === 0) return { outcome: 'skip', sourceId, sourceNumber, skipReason: 'nothing_to_ship' };

  if (!draft.isPickup && draft.shipAddress === '') {
    const problem: ValueProblem = { code: 'missing_address', row: null, column: null, value: null };
    return { outcome: 'error', sourceId, sourceNumber, problem };
  }

  const email = normalizeEmail(customer.email);
  const phone = normalizePhone(customer.phone);
  const name = customer.name ?? draft.shipName ?? email ?? phone;
  const result = getCompiledOrderSchema().safeParse(
    {
      outcome: 'ship',
      sourceId,
      sourceNumber,
      createdAt: draft.createdAt,
      customer: { name, email, phone },
      shipName: draft.shipName ?? name,
      shipPhone: normalizePhone(draft.shipPhone) ?? phone,
      shipAddress: draft.shipAddress,
      isPickup: draft.isPickup,
      currency: draft.currency?.toUpperCase() ?? null,
      amountDue: Number(draft.amountDue) === 0 ? null : draft.amountDue,
      note: draft.note,
      lines,
    },
    { reportInput: true },
  );
  return result.success
    ? result.data
    : { outcome: 'error', sourceId, sourceNumber, problem: convertZodError(result.error) };
}
