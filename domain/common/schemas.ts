import { z } from 'zod';

export const MAX_QTY = 1_000_000;
export const MAX_LINE_COUNT = 1_000;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Refuses a mistyped year, and year 0, which PostgreSQL cannot store. */
const yearCheck = z.refine<string>((text) => text >= '1900' && text < '3000');
export const dateSchema = z.iso.date().check(yearCheck);
export const dateTimeSchema = z.iso.datetime({ offset: true }).check(yearCheck);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** A non-negative decimal string with at most two fraction digits. */
export const moneySchema = z.string().regex(/^\d{1,9}(\.\d{1,2})?$/);

export const qtySchema = z.int().min(1).max(MAX_QTY);
export const nonNegativeQtySchema = z.int().min(0).max(MAX_QTY);

/** The optimistic concurrency token that an edit copies from the record. */
export const versionSchema = z.int32().min(1);

/** Trimmed user text, possibly empty. NUL is refused because PostgreSQL cannot store it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\u0000'));
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** Maps an empty string to null, so that a blank form field clears the stored value. */
export function createClearableSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable())
    .optional();
}

export const nameSchema = createRequiredTextSchema(200);
export const addressSchema = createRequiredTextSchema(500);
export const reasonSchema = createRequiredTextSchema(500);
export const optionalNoteSchema = createClearableSchema(createTextSchema(2_000));
export const optionalPhoneSchema = createClearableSchema(createTextSchema(40));

/** The base of every body that the outbox can queue. The server clamps `occurredAt` to its own clock. */
export const commandSchema = z.object({ occurredAt: dateTimeSchema.optional() });
