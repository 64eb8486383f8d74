import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { idSchema } from '@/domain/common/schemas';

import { dashboardSchema } from './schemas';

export const dashboardEndpoints = defineEndpoints({
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Get the cards of the user's role, for one location or all",
    permission: 'account.use',
    query: z.object({ locationId: idSchema.optional() }),
    response: dashboardSchema,
    entityTypes: ['order', 'product', 'route', 'incident', 'weather', 'company', 'user'],
    isLocationScoped: true,
  },
});
