import { z } from 'zod';

import { addressSchema, latitudeSchema, longitudeSchema, nameSchema } from '@/domain/common/schemas';

export const locationTypeSchema = z.enum(['store', 'warehouse']);

export const createLocationSchema = z.object({
  name: nameSchema,
  address: addressSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  type: locationTypeSchema,
});
export type CreateLocation = z.infer<typeof createLocationSchema>;

export const locationSchema = createLocationSchema.extend({ id: z.string() });
export type Location = z.infer<typeof locationSchema>;
