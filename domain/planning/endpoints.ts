import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createListParamSchema, createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema, idSchema } from '@/domain/common/schemas';
import { routeSchema } from '@/domain/deliveries/schemas';
import { orderSchema } from '@/domain/orders/schemas';

import { createDayPlanSchema, dayPlanSchema } from './dayPlan';
import { estimateSettingsSchema } from './estimates';
import {
  MAX_OVERVIEW_MARKER_COUNT,
  MAX_PLANNING_ORDER_COUNT,
  orderMarkerQuerySchema,
  positionSchema,
  unplannedOrderQuerySchema,
} from './requests';
import { orderMarkerListSchema, routeOutlineSchema, unplannedOrderSchema } from './schemas';

const planningRead = { method: 'GET', permission: 'routes.plan', entityTypes: ['route'] } as const;
const planningAction = { method: 'POST', permission: 'routes.plan', params: idParamsSchema } as const;

export const planningEndpoints = defineEndpoints({
  getMapSettings: {
    method: 'GET',
    path: '/map-settings',
    summary: 'Get the public token for map tiles, if one is configured',
    permission: 'account.use',
    response: z.object({ mapboxToken: z.string().nullable() }),
    entityTypes: ['company'],
  },
  getEstimateSettings: {
    ...planningRead,
    path: '/estimate-settings',
    summary: 'Get the speed and detour factor that estimate a drive without a road engine',
    response: estimateSettingsSchema,
    entityTypes: ['company'],
  },
  setEstimateSettings: {
    method: 'PUT',
    path: '/estimate-settings',
    summary: 'Set the speed and detour factor, and estimate the routes that have not started again',
    permission: 'routes.plan',
    body: estimateSettingsSchema,
    response: estimateSettingsSchema,
  },
  listUnplannedOrders: {
    ...planningRead,
    path: '/unplanned-orders',
    summary: 'List the orders that need a route, the most urgent first',
    query: unplannedOrderQuerySchema,
    response: createPageSchema(unplannedOrderSchema),
    entityTypes: ['order', 'customer'],
  },
  listUnplannedOrderMarkers: {
    ...planningRead,
    path: '/unplanned-orders/markers',
    summary: `Count the orders that need a route by location, and get the positions of the ${MAX_PLANNING_ORDER_COUNT} most urgent, unless they are more than ${MAX_OVERVIEW_MARKER_COUNT} at several locations`,
    query: orderMarkerQuerySchema,
    response: orderMarkerListSchema,
    entityTypes: ['order', 'customer'],
  },
  listRouteOutlines: {
    ...planningRead,
    path: '/route-outlines',
    summary: 'Get the lines and stop positions of several routes, for an overview map',
    query: z.object({ ids: createListParamSchema(idSchema) }),
    response: z.object({ items: z.array(routeOutlineSchema) }),
  },
  optimizeRoute: {
    ...planningAction,
    path: '/routes/{id}/optimize',
    summary: "Reorder a route's pending stops to meet delivery windows with the least driving",
    response: routeSchema,
    isExpensive: true,
  },
  setOrderPosition: {
    ...planningAction,
    method: 'PUT',
    path: '/orders/{id}/position',
    summary: "Set an order's map pin, and save it as the position of its address",
    body: positionSchema,
    response: orderSchema,
  },
  createDayPlan: {
    method: 'POST',
    path: '/day-plans',
    summary: 'Start distributing orders over drivers; poll the plan until it is no longer running',
    permission: 'routes.plan',
    body: createDayPlanSchema,
    response: dayPlanSchema,
  },
  getLatestDayPlan: {
    ...planningRead,
    path: '/day-plans/latest',
    summary: "Get the user's most recent day plan",
    response: z.object({ plan: dayPlanSchema.nullable() }),
  },
  getDayPlan: {
    ...planningRead,
    path: '/day-plans/{id}',
    summary: 'Get a day plan with its progress, draft routes and unassigned orders',
    params: idParamsSchema,
    response: dayPlanSchema,
  },
  cancelDayPlan: {
    ...planningAction,
    path: '/day-plans/{id}/cancel',
    summary: 'Stop a running day plan, or discard the drafts of a proposed one',
    response: dayPlanSchema,
  },
  publishDayPlan: {
    ...planningAction,
    path: '/day-plans/{id}/publish',
    summary: 'Publish every draft of a proposed day plan',
    response: dayPlanSchema,
  },
});
