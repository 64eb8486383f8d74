import type { z } from 'zod';

import { listQuerySchema } from '@/domain/api/pagination';
import { idSchema } from '@/domain/common/schemas';

export const MAX_PLANNING_ORDER_COUNT = 2_000;

export const unplannedOrderQuerySchema = listQuerySchema
  .pick({ search: true })
  .extend({ locationId: idSchema.optional() });
export type UnplannedOrderQuery = z.infer<typeof unplannedOrderQuerySchema>;
