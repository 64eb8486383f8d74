import Big from 'big.js';
import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';

/** WordPress stores text with HTML entities, and an absent value as an empty string. */
const textSchema = z
  .string()
  .nullish()
  .transform((text) => decodeHTMLStrict(text ?? '').trim() || null);

/** Amounts are strings in some fields and numbers in others. */
const decimalSchema = z
  .union([z.number(), z.string().regex(/^-?\d*\.?\d+$/)])
  .transform((value) => Big(value));

const metaDataSchema = z
  .array(
    z.object({
      key: z.string(),
      value: z.unknown().optional(),
      display_key: textSchema.catch(null),
      display_value: textSchema.catch(null),
    }),
  )
  .default([]);

const addressSchema = z.object({
  first_name: textSchema,
  last_name: textSchema,
  company: textSchema,
  address_1: textSchema,
  address_2: textSchema,
  city: textSchema,
  state: textSchema,
  postcode: textSchema,
  country: textSchema,
  phone: textSchema,
  email: textSchema,
});
export type ShopAddress = z.infer<typeof addressSchema>;

export const orderStateSchema = z.object({
  number: z.union([z.string(), z.int()]).transform(String),
  status: z.string(),
});

export const orderSchema = orderStateSchema.extend({
  id: z.int(),
  date_created_gmt: z.iso.datetime({ local: true }).nullable(),
  currency: textSchema,
  total: decimalSchema,
  payment_method: textSchema,
  customer_note: textSchema,
  billing: addressSchema,
  shipping: addressSchema,
  shipping_lines: z.array(z.object({ method_id: textSchema })),
  refunds: z.array(z.object({ total: decimalSchema })),
  line_items: z.array(
    z.object({
      id: z.int(),
      name: textSchema,
      /** Null when the product was deleted. */
      sku: textSchema,
      quantity: z.number(),
      price: decimalSchema,
      meta_data: metaDataSchema,
    }),
  ),
});
export type ShopOrder = z.infer<typeof orderSchema>;

export const orderItemsSchema = z.object({
  id: z.int(),
  line_items: z.array(z.object({ product_id: z.int(), variation_id: z.int(), quantity: z.number() })),
});

export const refundsSchema = z.array(
  z.object({ line_items: z.array(z.object({ quantity: z.number(), meta_data: metaDataSchema })) }),
);
export type ShopRefunds = z.infer<typeof refundsSchema>;

export const variationSchema = z.object({
  id: z.int(),
  sku: textSchema,
  global_unique_id: textSchema,
  /** An empty string when the product has no price. */
  price: decimalSchema.nullable().catch(null),
  virtual: z.boolean(),
  manage_stock: z.union([z.boolean(), z.literal('parent')]),
  stock_quantity: z.number().nullable(),
  attributes: z.array(z.object({ option: textSchema })),
});
export type ShopVariation = z.infer<typeof variationSchema>;

export const productSchema = variationSchema.extend({ name: textSchema, type: z.string() });

export const noteSchema = z.object({ note: textSchema });

export const batchReplySchema = z.object({
  update: z.array(z.object({ id: z.int(), error: z.object({ code: z.string() }).optional() })),
});
