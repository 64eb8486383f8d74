import { z } from 'zod';

import { createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { idSchema, latitudeSchema, longitudeSchema } from '@/domain/common/schemas';

export const MAX_PLANNING_ORDER_COUNT = 2_000;

/** A map of several locations with more unplanned orders than this shows a count per location instead. */
export const MAX_OVERVIEW_MARKER_COUNT = 300;

export const unplannedOrderQuerySchema = listQuerySchema.extend({ locationId: idSchema.optional() });
export type UnplannedOrderQuery = z.infer<typeof unplannedOrderQuerySchema>;

const unplannedOrderFiltersSchema = unplannedOrderQuerySchema.pick({ search: true, locationId: true });
export type UnplannedOrderFilters = z.infer<typeof unplannedOrderFiltersSchema>;

export const orderMarkerQuerySchema = unplannedOrderFiltersSchema.extend({
  ids: createListParamSchema(idSchema).optional(),
});
export type OrderMarkerQuery = z.infer<typeof orderMarkerQuerySchema>;

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
