import type { UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { deliveryApi } from '@/apis/deliveries';
import { getStopEtas, type StopEta } from '@/domain/deliveries/etas';
import {
  applyQueuedCommands,
  type DisplayedRoute,
  type DisplayedStop,
  type QueuedRouteCommand,
} from '@/domain/deliveries/queuedCommands';
import type { RouteListQuery } from '@/domain/deliveries/requests';
import type { DeliveryRoute, RouteSummary, StopDetail } from '@/domain/deliveries/schemas';
import { isAccessError } from '@/lib/errors';
import { cacheRoute, deliveryCommands } from '@/store/commands/deliveries';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from '../useApiQuery';
import { useBusinessClock } from '../useBusinessClock';
import { usePendingCommands } from '../useOutbox';
import { usePermission } from '../useSession';

/** Moving between the screens of one visit must not download the route each time. */
const routeQueryOptions = { staleTimeMs: 30_000 };

export interface RecordQuery<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  /** The record was removed, or is no longer the user's. */
  isMissing: boolean;
  refetch: () => Promise<unknown>;
}

export interface RouteStop {
  route: DisplayedRoute;
  stop: DisplayedStop;
}

function convertCommands<Type extends QueuedRouteCommand['type'], Body>(
  type: Type,
  pendingCommands: { sequence: number; createdAt: string; request: { params: { id: string }; body: Body } }[],
): { type: Type; sequence: number; targetId: string; occurredAt: string; body: Body }[] {
  return pendingCommands.map(({ sequence, createdAt, request: { params, body } }) => ({
    type,
    sequence,
    targetId: params.id,
    occurredAt: createdAt,
    body,
  }));
}

function useQueuedRouteCommands(): QueuedRouteCommand[] {
  const starts = usePendingCommands(deliveryCommands.startRoute);
  const checkIns = usePendingCommands(deliveryCommands.checkInStop);
  const signatures = usePendingCommands(deliveryCommands.signStop);
  const photos = usePendingCommands(deliveryCommands.uploadStopPhoto);
  const failures = usePendingCommands(deliveryCommands.failStop);
  return useMemo(() => {
    const commands = [
      ...convertCommands('start', starts),
      ...convertCommands('checkIn', checkIns),
      ...convertCommands('sign', signatures),
      ...convertCommands('photo', photos),
      ...convertCommands('fail', failures),
    ];
    return sortBy(commands, ['sequence']);
  }, [starts, checkIns, signatures, photos, failures]);
}

/** The user's own routes with all their stops. They are kept current all session, for use offline. */
export function useDeliveryWorkingSet(): UseQueryResult<{ items: DeliveryRoute[] }> {
  const canWorkRoutes = usePermission('routes.work');
  return useApiQuery(deliveryApi.listAssignedRoutes, canWorkRoutes ? {} : null, routeQueryOptions);
}

function createRecordQuery<Data>(query: UseQueryResult, data: Data | undefined): RecordQuery<Data> {
  const { dataUpdatedAt, error, isPaused, isFetching, refetch } = query;
  const isMissing = isAccessError(error);
  return {
    data: isMissing ? undefined : data,
    dataUpdatedAt,
    error,
    isPaused,
    isFetching,
    isMissing,
    refetch,
  };
}

export function useAssignedRoutes(): RecordQuery<DisplayedRoute[]> {
  const workingSet = useDeliveryWorkingSet();
  const cachedRoutes = workingSet.data?.items;
  const commands = useQueuedRouteCommands();
  const routes = useMemo(
    () => cachedRoutes?.map((route) => applyQueuedCommands(route, commands)),
    [cachedRoutes, commands],
  );
  return createRecordQuery(workingSet, routes);
}

/** Reads one of the user's own routes from the working set, and any other from its own query. */
export function useRoute(id: string | undefined): RecordQuery<DisplayedRoute> {
  const workingSet = useDeliveryWorkingSet();
  const assignedRoute = workingSet.data?.items.find((route) => route.id === id);
  const routeQuery = useApiQuery(deliveryApi.getRoute, id && !assignedRoute ? { params: { id } } : null);
  const cachedRoute = assignedRoute ?? routeQuery.data;
  const commands = useQueuedRouteCommands();
  const route = useMemo(
    () => cachedRoute && applyQueuedCommands(cachedRoute, commands),
    [cachedRoute, commands],
  );
  return createRecordQuery(assignedRoute ? workingSet : routeQuery, route);
}

export function useStopDetail(id: string | null): UseQueryResult<StopDetail> {
  return useApiQuery(deliveryApi.getStop, id ? { params: { id } } : null);
}

function findRouteId(routes: readonly DeliveryRoute[] | undefined, stopId: string): string | undefined {
  return routes?.find((route) => route.stops.some((stop) => stop.id === stopId))?.id;
}

/** Reads a stop from its route, so that it also opens offline for the first time. */
export function useRouteStop(id: string): RecordQuery<RouteStop> {
  const cachedRouteId = useMemo(() => findRouteId(apiCache.getReplies(deliveryApi.getRoute), id), [id]);
  const knownRouteId = findRouteId(useDeliveryWorkingSet().data?.items, id) ?? cachedRouteId;
  const detailQuery = useStopDetail(knownRouteId ? null : id);
  const routeId = knownRouteId ?? detailQuery.data?.routeId;
  const { data: route, ...routeQuery } = useRoute(routeId);

  if (!routeId) return createRecordQuery<RouteStop>(detailQuery, undefined);
  const stop = route?.stops.find((item) => item.id === id);
  const isRemoved = route !== undefined && !stop && !routeQuery.isFetching && !routeQuery.error;
  return {
    ...routeQuery,
    data: route && stop && { route, stop },
    isMissing: routeQuery.isMissing || isRemoved,
  };
}

export function useStopEtas(route: DeliveryRoute): Map<string, StopEta> {
  const { nowMs, timeZone } = useBusinessClock();
  return useMemo(() => getStopEtas(route, nowMs, timeZone), [route, nowMs, timeZone]);
}

export function useRouteList(query: Omit<RouteListQuery, 'pageSize'>): ListQueryResult<RouteSummary> {
  return useListQuery(deliveryApi.listRoutes, { query });
}

export function useOrderStops(orderId: string): UseQueryResult<{ items: StopDetail[] }> {
  return useApiQuery(deliveryApi.listOrderStops, { params: { id: orderId } });
}

export function useRetryStop(): ApiMutation<typeof deliveryApi.retryStop> {
  return useApiMutation(deliveryApi.retryStop, {
    entityTypes: ['route', 'order', 'incident'],
    cacheReply: cacheRoute,
  });
}
