import { z } from 'zod';

import { createTextSchema } from '@/domain/common/schemas';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const listQuerySchema = z.object({
  search: createTextSchema(200).optional(),
  pageSize: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.base64url().max(2_000).optional(),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A boolean in a query string or a multipart field. */
export const booleanParamSchema = z.union([z.boolean(), z.stringbool()]);

/** A query parameter with comma-separated values, such as `status=new,confirmed`. */
export function createListParamSchema<Value extends string>(
  valueSchema: z.ZodType<Value, Value>,
): z.ZodType<Value[], readonly Value[] | string> {
  return z.preprocess(
    (value: readonly Value[] | string) => (typeof value === 'string' ? value.split(',') : value),
    z.array(valueSchema).max(MAX_PAGE_SIZE),
  );
}
