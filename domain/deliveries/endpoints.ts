import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, idParamsSchema } from '@/domain/common/schemas';
import { userSchema } from '@/domain/users/schemas';

import {
  addStopsSchema,
  checkInSchema,
  createRouteSchema,
  failStopSchema,
  routeListQuerySchema,
  signStopSchema,
  stopIdsSchema,
  updateRouteSchema,
} from './requests';
import { routeSchema, routeSummarySchema, stopDetailSchema, stopPhotoSchema } from './schemas';

const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

const routeRead = { method: 'GET', permission: 'routes.work', entityTypes: ['route'] } as const;
const planningAction = {
  method: 'POST',
  permission: 'routes.plan',
  params: idParamsSchema,
  response: routeSchema,
} as const;
const stopCommand = {
  method: 'POST',
  permission: 'routes.work',
  params: idParamsSchema,
  response: stopDetailSchema,
} as const;
const orderRead = { method: 'GET', permission: 'orders.read', params: idParamsSchema } as const;

export const deliveryEndpoints = defineEndpoints({
  listDrivers: {
    method: 'GET',
    path: '/drivers',
    summary: 'List the active users who can be assigned a route',
    permission: 'routes.plan',
    query: listQuerySchema,
    response: createPageSchema(userSchema),
    entityTypes: ['user'],
  },
  listRoutes: {
    ...routeRead,
    path: '/routes',
    summary: 'List routes with their progress, newest first; `search` matches driver names',
    query: routeListQuerySchema,
    response: createPageSchema(routeSummarySchema),
  },
  listAssignedRoutes: {
    ...routeRead,
    path: '/routes/assigned',
    summary: "Get the user's own routes with their stops: today's, tomorrow's and unfinished ones",
    response: z.object({ items: z.array(routeSchema) }),
  },
  getRoute: {
    ...routeRead,
    path: '/routes/{id}',
    summary: 'Get a route with its stops',
    params: idParamsSchema,
    response: routeSchema,
  },
  createRoute: {
    method: 'POST',
    path: '/routes',
    summary: 'Create a draft route with one stop per order',
    permission: 'routes.plan',
    body: createRouteSchema,
    response: routeSchema,
  },
  updateRoute: {
    ...planningAction,
    method: 'PATCH',
    path: '/routes/{id}',
    summary: "Change a route's date, location, driver or timing",
    body: updateRouteSchema,
  },
  addStops: {
    ...planningAction,
    path: '/routes/{id}/stops',
    summary: 'Append one stop per order to a route',
    body: addStopsSchema,
  },
  reorderStops: {
    ...planningAction,
    path: '/routes/{id}/reorder',
    summary: "Set the order of a route's pending stops, which follow its visited stops",
    body: stopIdsSchema,
  },
  moveStops: {
    ...planningAction,
    path: '/routes/{id}/move-stops',
    summary: 'Move pending stops from other routes to the end of this one, where they get new ids',
    body: stopIdsSchema,
  },
  publishRoute: {
    ...planningAction,
    path: '/routes/{id}/publish',
    summary: 'Make a draft active and notify its driver',
  },
  discardRoute: {
    ...planningAction,
    path: '/routes/{id}/discard',
    summary: 'Discard a draft and release its orders',
  },
  startRoute: {
    ...planningAction,
    path: '/routes/{id}/start',
    summary: 'Start a route, which takes its dispatched orders out for delivery',
    permission: 'routes.work',
    body: commandSchema,
  },
  getStop: {
    ...routeRead,
    path: '/stops/{id}',
    summary: 'Get a stop with its signature',
    params: idParamsSchema,
    response: stopDetailSchema,
  },
  removeStop: {
    ...planningAction,
    path: '/stops/{id}/remove',
    summary: 'Remove a pending stop from its route',
  },
  checkInStop: {
    ...stopCommand,
    path: '/stops/{id}/checkin',
    summary: 'Check in at a stop, with a note unless the position confirms it',
    body: checkInSchema,
  },
  signStop: {
    ...stopCommand,
    path: '/stops/{id}/signature',
    summary: 'Deliver an arrived stop against a signature',
    body: signStopSchema,
  },
  uploadStopPhoto: {
    ...stopCommand,
    path: '/stops/{id}/photo',
    summary: "Add a JPEG photo to a stop's proof of delivery",
    body: commandSchema,
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: stopPhotoSchema,
  },
  failStop: {
    ...stopCommand,
    path: '/stops/{id}/fail',
    summary: 'Close a stop that could not be delivered',
    body: failStopSchema,
  },
  retryStop: {
    ...stopCommand,
    path: '/stops/{id}/retry',
    summary: 'Append a new attempt at a failed stop to its route',
    response: routeSchema,
  },
  listOrderStops: {
    ...orderRead,
    path: '/orders/{id}/stops',
    summary: "List an order's delivery attempts with their proof, newest first",
    response: z.object({ items: z.array(stopDetailSchema) }),
    entityTypes: ['order', 'route'],
  },
  getDeliveryProof: {
    ...orderRead,
    path: '/orders/{id}/proof',
    summary: "Get an order's proof of delivery as a PDF",
    response: { contentType: 'application/pdf' },
  },
  getDeliveryPhoto: {
    ...orderRead,
    path: '/orders/{id}/proof/photo',
    summary: "Get the photo of an order's proof of delivery",
    response: { contentType: 'image/jpeg' },
  },
});
