import { z } from 'zod';

import { currencySchema, nameSchema } from '@/domain/common/schemas';

export const unitSystemSchema = z.enum(['metric', 'imperial']);

export const companySchema = z.object({
  /** Null until a manager has saved the settings. */
  name: z.string().nullable(),
  /** The IANA zone that defines the business day. */
  timeZone: z.string(),
  currency: z.string(),
  unitSystem: unitSystemSchema,
  /** Every user must enroll an authenticator. */
  isCodeRequired: z.boolean(),
  isChecklistHidden: z.boolean(),
});
export type Company = z.infer<typeof companySchema>;

export const companyReplySchema = companySchema.extend({
  /** The current offset of `timeZone`, for a device that does not know that zone. */
  utcOffsetMinutes: z.int().default(0),
});
export type CompanyReply = z.infer<typeof companyReplySchema>;

export const updateCompanySchema = z.object({
  name: nameSchema,
  timeZone: z.string().regex(/^(UTC|\w+(\/[\w+-]+){1,2})$/),
  currency: currencySchema,
  unitSystem: unitSystemSchema,
  isCodeRequired: z.boolean(),
  isChecklistHidden: z.boolean(),
});
export type UpdateCompany = z.infer<typeof updateCompanySchema>;

export const companyOptionsSchema = z.object({
  timeZones: z.array(z.object({ name: z.string(), offsetMinutes: z.int() })),
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type CompanyOptions = z.infer<typeof companyOptionsSchema>;

export const setupProgressSchema = z.object({
  hasCompanyDetails: z.boolean(),
  hasLocation: z.boolean(),
  hasStaff: z.boolean(),
  hasProducts: z.boolean(),
  hasStock: z.boolean(),
  /** A connection exists, or an order that was entered by hand. */
  hasSalesChannel: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

export const createCarrierSchema = z.object({
  name: nameSchema,
  /** Days after dispatch at which the carrier's shipments are assumed delivered. */
  autoDeliverAfterDays: z.int().min(1).max(90).nullish(),
  active: z.boolean().optional(),
});
export type CreateCarrier = z.infer<typeof createCarrierSchema>;

export const carrierSchema = z.object({
  id: z.string(),
  name: z.string(),
  autoDeliverAfterDays: z.int().nullable(),
  active: z.boolean(),
});
export type Carrier = z.infer<typeof carrierSchema>;
