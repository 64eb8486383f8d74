import { deliveryApi } from '@/apis/deliveries';
import type { DeliveryRoute, Stop, StopDetail } from '@/domain/deliveries/schemas';
import { CHANGED_POSITION_NOTE } from '@/domain/deliveries/syncNotes';
import { photoStore } from '@/lib/files/photoStore';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import { apiCache } from '@/store/queryCache';

function updateCachedRoutes(updateRoute: (route: DeliveryRoute) => DeliveryRoute): void {
  apiCache.updateReplies(deliveryApi.getRoute, updateRoute);
  apiCache.updateReplies(deliveryApi.listAssignedRoutes, ({ items }) => ({ items: items.map(updateRoute) }));
}

export function cacheRoute(route: DeliveryRoute): void {
  updateCachedRoutes((cachedRoute) => (cachedRoute.id === route.id ? route : cachedRoute));
}

function updateCachedStop(
  stopId: string,
  stopChanges: Partial<Stop>,
  routeChanges?: StopDetail['route'],
): void {
  updateCachedRoutes((route) => {
    if (!route.stops.some((stop) => stop.id === stopId)) return route;
    const stops = route.stops.map((stop) => (stop.id === stopId ? { ...stop, ...stopChanges } : stop));
    return { ...route, ...routeChanges, stops };
  });
}

function cacheStop({ route, signature, driverName, isClosedByManager, ...stop }: StopDetail): void {
  updateCachedStop(stop.id, stop, route);
}

const entityTypes = ['route', 'order'] as const;

export const deliveryCommands = {
  startRoute: defineOutboxCommand({ endpoint: deliveryApi.startRoute, entityTypes, cacheReply: cacheRoute }),
  checkInStop: defineOutboxCommand({
    endpoint: deliveryApi.checkInStop,
    entityTypes,
    cacheReply: cacheStop,
    fixes: {
      note_required: {
        label: 'Save as flagged',
        amendRequest: ({ params, body }) => ({ params, body: { ...body, note: CHANGED_POSITION_NOTE } }),
      },
    },
  }),
  signStop: defineOutboxCommand({ endpoint: deliveryApi.signStop, entityTypes, cacheReply: cacheStop }),
  failStop: defineOutboxCommand({ endpoint: deliveryApi.failStop, entityTypes, cacheReply: cacheStop }),
  uploadStopPhoto: defineOutboxCommand({
    endpoint: deliveryApi.uploadStopPhoto,
    entityTypes,
    cacheReply: ({ stopId }) => updateCachedStop(stopId, { hasPhoto: true }),
    fileStore: photoStore,
  }),
};
