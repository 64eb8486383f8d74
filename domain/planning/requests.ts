import { z } from 'zod';

import { listQuerySchema } from '@/domain/api/pagination';
import { idSchema, latitudeSchema, longitudeSchema } from '@/domain/common/schemas';

export const MAX_PLANNING_ORDER_COUNT = 2_000;

export const unplannedOrderQuerySchema = listQuerySchema.extend({ locationId: idSchema.optional() });
export type UnplannedOrderQuery = z.infer<typeof unplannedOrderQuerySchema>;

export const unplannedOrderFiltersSchema = unplannedOrderQuerySchema.pick({ search: true, locationId: true });
export type UnplannedOrderFilters = z.infer<typeof unplannedOrderFiltersSchema>;

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
