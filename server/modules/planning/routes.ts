import { planningEndpoints as endpoints } from '@/domain/planning/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { getOrder } from '@/server/modules/orders/queries';
import { getEstimateSettings } from '@/server/modules/positions/queries';

import { findLatestDayPlan, getDayPlan } from './dayPlanQueries';
import { cancelDayPlan, createDayPlan, publishDayPlan } from './dayPlans';
import { setEstimateSettings } from './estimateSettings';
import { setOrderPosition } from './orderPositions';
import { listUnplannedOrderMarkers, listUnplannedOrders } from './orderQueries';
import { listRouteOutlines } from './outlineQueries';
import { optimizeRoute } from './routeOptimisation';

export const planningRoutes = [
  defineRoute(endpoints.getMapSettings, ({ config }) =>
    Promise.resolve({ mapboxToken: config.MAPBOX_TOKEN ?? null }),
  ),
  defineRoute(endpoints.getEstimateSettings, ({ db }) => getEstimateSettings(db)),
  defineCommand(endpoints.setEstimateSettings, (tx, { body }) => setEstimateSettings(tx, body)),
  defineRoute(endpoints.listUnplannedOrders, ({ db }, { query }) => listUnplannedOrders(db, query)),
  defineRoute(endpoints.listUnplannedOrderMarkers, ({ db }, { query }) =>
    listUnplannedOrderMarkers(db, query),
  ),
  defineRoute(endpoints.listRouteOutlines, async ({ db }, { query }) => ({
    items: await listRouteOutlines(db, query.ids),
  })),
  defineRoute(endpoints.optimizeRoute, (context, { params }) => optimizeRoute(context, params.id)),
  defineCommand(endpoints.setOrderPosition, async (tx, { params: { id }, body }) => {
    await setOrderPosition(tx, id, body);
    return getOrder(tx.db, id);
  }),
  defineRoute(endpoints.getLatestDayPlan, async (context) => ({ plan: await findLatestDayPlan(context) })),
  defineRoute(endpoints.getDayPlan, (context, { params }) => getDayPlan(context, params.id)),
  defineCommand(endpoints.createDayPlan, async (tx, { body }) =>
    getDayPlan(tx, await createDayPlan(tx, body)),
  ),
  defineCommand(endpoints.cancelDayPlan, async (tx, { params: { id } }) => {
    await cancelDayPlan(tx, id);
    return getDayPlan(tx, id);
  }),
  defineCommand(endpoints.publishDayPlan, async (tx, { params: { id } }) => {
    await publishDayPlan(tx, id);
    return getDayPlan(tx, id);
  }),
];
