import { dashboardEndpoints } from '@/domain/dashboard/endpoints';
import { defineRoute } from '@/server/http/route';

import { getDashboard } from './queries';

export const dashboardRoutes = [
  defineRoute(dashboardEndpoints.getDashboard, ({ db, actor }, { query }) =>
    getDashboard(db, actor, query.locationId ?? null),
  ),
];
