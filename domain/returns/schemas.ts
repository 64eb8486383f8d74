import { z } from 'zod';

import { createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, idSchema, MAX_LINE_COUNT, qtySchema, reasonSchema } from '@/domain/common/schemas';

export const returnStatusSchema = z.enum(['open', 'checked_in', 'cancelled']);
export type ReturnStatus = z.infer<typeof returnStatusSchema>;

export const returnConditionSchema = z.enum(['resellable', 'damaged']);
export type ReturnCondition = z.infer<typeof returnConditionSchema>;

const returnLineSchema = z.object({
  id: z.string(),
  returnId: z.string(),
  productId: z.string(),
  sku: z.string(),
  name: z.string(),
  qty: z.int(),
  condition: returnConditionSchema,
});
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const customerReturnSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: returnStatusSchema,
  orderId: z.string(),
  orderNumber: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  reason: z.string(),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
  /** The location of the check-in. */
  locationId: z.string().nullable(),
  /** The user and the time of the check-in or the cancellation. */
  closedByName: z.string().nullable(),
  closedAt: z.string().nullable(),
  /** One line per product and condition. */
  lines: z.array(returnLineSchema),
});
export type CustomerReturn = z.infer<typeof customerReturnSchema>;

const lineInputSchema = z.object({ productId: idSchema, qty: qtySchema, condition: returnConditionSchema });
export type ReturnLineInput = z.infer<typeof lineInputSchema>;

const lineInputsSchema = z
  .array(lineInputSchema)
  .min(1)
  .max(MAX_LINE_COUNT * returnConditionSchema.options.length);

export const createReturnSchema = z.object({
  orderId: idSchema,
  reason: reasonSchema,
  lines: lineInputsSchema,
});
export type CreateReturn = z.infer<typeof createReturnSchema>;

export const checkInReturnSchema = commandSchema.extend({
  locationId: idSchema,
  /** Replaces the return's lines, when units arrive in another condition or fewer arrive. */
  lines: lineInputsSchema.optional(),
});
export type CheckInReturn = z.infer<typeof checkInReturnSchema>;

export const returnListQuerySchema = listQuerySchema.extend({
  status: createListParamSchema(returnStatusSchema).optional(),
});
export type ReturnListQuery = z.infer<typeof returnListQuerySchema>;
