import { planningEndpoints as endpoints } from '@/domain/planning/endpoints';
import { defineRoute } from '@/server/http/route';

import { listUnplannedOrders } from './orderQueries';

export const planningRoutes = [
  defineRoute(endpoints.listUnplannedOrders, ({ db }, { query }) => listUnplannedOrders(db, query)),
];
