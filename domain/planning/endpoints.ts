import { defineEndpoints } from '@/domain/api/endpoint';

import { MAX_PLANNING_ORDER_COUNT, unplannedOrderQuerySchema } from './requests';
import { unplannedOrderListSchema } from './schemas';

export const planningEndpoints = defineEndpoints({
  listUnplannedOrders: {
    method: 'GET',
    path: '/unplanned-orders',
    summary: `List up to ${MAX_PLANNING_ORDER_COUNT} orders that need a route, the most urgent first`,
    permission: 'routes.plan',
    query: unplannedOrderQuerySchema,
    response: unplannedOrderListSchema,
    entityTypes: ['order', 'customer'],
  },
});
