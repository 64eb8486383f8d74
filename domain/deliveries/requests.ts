import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { booleanParamSchema, createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import {
  commandSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_LINE_COUNT,
  nameSchema,
  optionalNoteSchema,
  qtySchema,
} from '@/domain/common/schemas';

import { failReasonSchema, routeStatusSchema } from './schemas';
import { svgPathSchema } from './signature';

export const MAX_STOP_COUNT = 1_000;
const MAX_ACCURACY_M = 40_000_000;

export function createDistinctIdsSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => uniq(ids).length === ids.length, {
      message: 'expected distinct ids',
      params: { code: 'duplicate_value' },
    });
}

const distinctIdsSchema = createDistinctIdsSchema(MAX_STOP_COUNT);

export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const serviceMinutesSchema = z.int().min(0).max(240);

const routeFieldsSchema = z.object({
  date: dateSchema,
  locationId: idSchema,
  driverId: idSchema.nullish(),
  startTime: timeOfDaySchema.optional(),
  serviceMinutes: serviceMinutesSchema.optional(),
});

export const createRouteSchema = routeFieldsSchema.extend({ orderIds: distinctIdsSchema.default([]) });
export type CreateRoute = z.infer<typeof createRouteSchema>;

export const updateRouteSchema = routeFieldsSchema.partial();
export type UpdateRoute = z.infer<typeof updateRouteSchema>;

export const routeListQuerySchema = listQuerySchema.extend({
  date: dateSchema.optional(),
  /** With `date`: also lists the active routes of earlier dates. */
  includeUnfinished: booleanParamSchema.optional(),
  driverId: idSchema.optional(),
  locationId: idSchema.optional(),
  status: createListParamSchema(routeStatusSchema).optional(),
});
export type RouteListQuery = z.infer<typeof routeListQuerySchema>;

export const addStopsSchema = z.object({ orderIds: distinctIdsSchema.min(1) });
export const stopIdsSchema = z.object({ stopIds: distinctIdsSchema });

export const checkInSchema = commandSchema
  .extend({
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: z.number().min(0).max(MAX_ACCURACY_M).nullish(),
    /** Saves an accurate fix as the position of an address that has no exact one. */
    isAtAddress: z.boolean().optional(),
    note: optionalNoteSchema,
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    message: 'expected both lat and lng, or neither',
    params: { code: 'incomplete_position' },
  });
export type CheckIn = z.infer<typeof checkInSchema>;

export const signStopSchema = commandSchema.extend({
  recipientName: nameSchema,
  svgPath: svgPathSchema,
  /** The units that the recipient did not accept. They become an open return. */
  refusedLines: z
    .array(z.object({ productId: idSchema, qty: qtySchema }))
    .max(MAX_LINE_COUNT)
    .default([]),
});
export type SignStop = z.infer<typeof signStopSchema>;

export const failStopSchema = commandSchema.extend({ reason: failReasonSchema, note: optionalNoteSchema });
export type FailStop = z.infer<typeof failStopSchema>;
