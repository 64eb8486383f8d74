import type { UseQueryResult } from '@tanstack/react-query';

import { deliveryApi } from '@/apis/deliveries';
import { planningApi } from '@/apis/planning';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import type { DeliveryRoute, RouteSummary } from '@/domain/deliveries/schemas';
import type { EstimateSettings } from '@/domain/planning/estimates';
import type { OrderMarkerQuery, UnplannedOrderFilters } from '@/domain/planning/requests';
import type { OrderMarkerList, RouteOutline, UnplannedOrder } from '@/domain/planning/schemas';
import type { User } from '@/domain/users/schemas';
import { cacheRoute } from '@/store/commands/deliveries';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useAllItemsQuery, useApiQuery, useListQuery, type ListQueryResult } from '../useApiQuery';

export function useUnplannedOrders(query: UnplannedOrderFilters): ListQueryResult<UnplannedOrder> {
  return useListQuery(planningApi.listUnplannedOrders, { query });
}

/** A null `query` disables the request. */
export function useAllUnplannedOrders(query: UnplannedOrderFilters | null): UseQueryResult<UnplannedOrder[]> {
  return useAllItemsQuery(planningApi.listUnplannedOrders, query && { query });
}

/** A null `query` disables the request. */
export function useUnplannedOrderMarkers(query: OrderMarkerQuery | null): UseQueryResult<OrderMarkerList> {
  return useApiQuery(planningApi.listUnplannedOrderMarkers, query && { query }, { isPreviousDataKept: true });
}

export function useDrivers(): UseQueryResult<User[]> {
  return useAllItemsQuery(deliveryApi.listDrivers, { query: {} }, { staleTimeMs: 60_000 });
}

export function useDayRoutes(date: string, includeUnfinished = false): UseQueryResult<RouteSummary[]> {
  return useAllItemsQuery(deliveryApi.listRoutes, { query: { date, includeUnfinished } });
}

export function useRouteOutlines(routeIds: readonly string[]): RouteOutline[] {
  const request = routeIds.length > 0 ? { query: { ids: routeIds.slice(0, MAX_PAGE_SIZE) } } : null;
  return useApiQuery(planningApi.listRouteOutlines, request, { isPreviousDataKept: true }).data?.items ?? [];
}

function cacheEditedRoute(route: DeliveryRoute): void {
  apiCache.setReply(deliveryApi.getRoute, { params: { id: route.id } }, route);
  cacheRoute(route);
}

const routeEditOptions = { entityTypes: ['route', 'order'], cacheReply: cacheEditedRoute } as const;

export function useCreateRoute(): ApiMutation<typeof deliveryApi.createRoute> {
  return useApiMutation(deliveryApi.createRoute, routeEditOptions);
}

export function useUpdateRoute(): ApiMutation<typeof deliveryApi.updateRoute> {
  return useApiMutation(deliveryApi.updateRoute, routeEditOptions);
}

export function usePublishRoute(): ApiMutation<typeof deliveryApi.publishRoute> {
  return useApiMutation(deliveryApi.publishRoute, routeEditOptions);
}

export function useAddStops(): ApiMutation<typeof deliveryApi.addStops> {
  return useApiMutation(deliveryApi.addStops, routeEditOptions);
}

export function useRemoveStop(): ApiMutation<typeof deliveryApi.removeStop> {
  return useApiMutation(deliveryApi.removeStop, routeEditOptions);
}

export function useMoveStops(): ApiMutation<typeof deliveryApi.moveStops> {
  return useApiMutation(deliveryApi.moveStops, routeEditOptions);
}

export function useReorderStops(): ApiMutation<typeof deliveryApi.reorderStops> {
  return useApiMutation(deliveryApi.reorderStops, routeEditOptions);
}

export function useOptimizeRoute(): ApiMutation<typeof planningApi.optimizeRoute> {
  return useApiMutation(planningApi.optimizeRoute, routeEditOptions);
}

export function useSetOrderPosition(): ApiMutation<typeof planningApi.setOrderPosition> {
  return useApiMutation(planningApi.setOrderPosition, { entityTypes: ['route', 'order'] });
}

export function useDiscardRoute(): ApiMutation<typeof deliveryApi.discardRoute> {
  return useApiMutation(deliveryApi.discardRoute, { entityTypes: ['route', 'order'] });
}

export function useEstimateSettings(): UseQueryResult<EstimateSettings> {
  return useApiQuery(planningApi.getEstimateSettings, {});
}

export function useSetEstimateSettings(): ApiMutation<typeof planningApi.setEstimateSettings> {
  return useApiMutation(planningApi.setEstimateSettings, {
    entityTypes: ['route'],
    cacheReply: (settings) => apiCache.setReply(planningApi.getEstimateSettings, {}, settings),
  });
}
