import { z } from 'zod';

import {
  createClearableSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  optionalPhoneSchema,
} from '@/domain/common/schemas';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  defaultAddress: z.string(),
  version: z.int(),
  createdAt: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

export const createCustomerSchema = z.object({
  name: nameSchema,
  email: createClearableSchema(z.email({ pattern: z.regexes.unicodeEmail }).max(254)),
  phone: optionalPhoneSchema,
  /** Empty for a customer who only collects orders. */
  defaultAddress: createTextSchema(500),
});
export type CreateCustomer = z.infer<typeof createCustomerSchema>;

export const duplicateQuerySchema = z.object({
  name: createTextSchema(200).optional(),
  email: createTextSchema(254).optional(),
  phone: createTextSchema(40).optional(),
  /** The customer that is being edited. */
  excludedId: idSchema.optional(),
});
export type DuplicateQuery = z.infer<typeof duplicateQuerySchema>;

export const duplicateCustomerSchema = customerSchema.extend({
  /** The most specific field that matches. */
  matchedField: z.enum(['email', 'phone', 'name']),
});
export type DuplicateCustomer = z.infer<typeof duplicateCustomerSchema>;
