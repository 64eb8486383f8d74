import { z } from 'zod';

import {
  createClearableSchema,
  createTextSchema,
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
