import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import { createLocationSchema, locationSchema } from './schemas';

export const locationEndpoints = defineEndpoints({
  listLocations: {
    method: 'GET',
    path: '/locations',
    summary: 'List stores and warehouses by name',
    permission: 'account.use',
    query: listQuerySchema,
    response: createPageSchema(locationSchema),
    entityTypes: ['location'],
  },
  createLocation: {
    method: 'POST',
    path: '/locations',
    summary: 'Create a store or warehouse',
    permission: 'company.manage',
    body: createLocationSchema,
    response: locationSchema,
  },
  updateLocation: {
    method: 'PATCH',
    path: '/locations/{id}',
    summary: 'Edit a location',
    permission: 'company.manage',
    params: idParamsSchema,
    body: createLocationSchema.partial(),
    response: locationSchema,
  },
});
