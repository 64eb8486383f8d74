import type { UseQueryResult } from '@tanstack/react-query';
import { unionBy, xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { deliveryApi } from '@/apis/deliveries';
import { MAX_PAGE_SIZE } from '@/domain/api/pagination';
import { dateSchema, idSchema } from '@/domain/common/schemas';
import { isStopOpen } from '@/domain/deliveries/rules';
import type { DeliveryRoute, RouteSummary } from '@/domain/deliveries/schemas';
import {
  isGroupedByLocation,
  type OrderMarker,
  type OrderMarkerList,
  type UnplannedOrder,
} from '@/domain/planning/schemas';

import { useRoute, type RecordQuery } from '../deliveries/useDeliveries';
import { useApiQuery, type ListQueryResult } from '../useApiQuery';
import { useBusinessClock } from '../useBusinessClock';
import { useDayRoutes, useUnplannedOrderMarkers, useUnplannedOrders } from './usePlanning';

type PlannerView = 'routes' | 'orders';

export interface Planner {
  date: string;
  /** The pane that is shown when both do not fit. */
  view: PlannerView;
  routeId: string | undefined;
  search: string;
  locationId: string | undefined;
  routeQuery: RecordQuery<DeliveryRoute>;
  routesQuery: UseQueryResult<RouteSummary[]>;
  ordersQuery: ListQueryResult<UnplannedOrder>;
  markersQuery: UseQueryResult<OrderMarkerList>;
  /** The orders on the map. Of a list that is grouped by location, the ticked ones and those of the open route's location. */
  mappedOrders: OrderMarker[];
  /** Empty unless the map shows a count per location. */
  locationCounts: OrderMarkerList['locationCounts'];
  /** In the order in which they were ticked, which becomes the order of their stops. */
  selectedOrderIds: string[];
  selectedStopId: string | null;
  selectView: (view: PlannerView) => void;
  selectRoute: (route: Pick<DeliveryRoute, 'id'> | null) => void;
  selectOrders: (orderIds: string[]) => void;
  toggleOrder: (orderId: string) => void;
  toggleStop: (stopId: string) => void;
}

/** The state of the Route Planner. `orderId` opens that order's route, or ticks the order if it has none. */
export function usePlanner(): Planner {
  const params =
    useLocalSearchParams<
      Partial<Record<'date' | 'routeId' | 'orderId' | 'view' | 'search' | 'locationId', string>>
    >();
  const { today } = useBusinessClock();
  const orderId = idSchema.safeParse(params.orderId).data;
  const locationId = idSchema.safeParse(params.locationId).data;
  const search = params.search ?? '';
  const [tickedOrderIds, setTickedOrderIds] = useState(orderId ? [orderId] : []);
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);

  const orderStopsQuery = useApiQuery(
    deliveryApi.listOrderStops,
    orderId ? { params: { id: orderId } } : null,
  );
  const orderStop = orderStopsQuery.data?.items.find(isStopOpen);
  const routeId = idSchema.safeParse(params.routeId).data ?? orderStop?.routeId;
  const routeQuery = useRoute(routeId);
  // The URL takes over the order's route, which must stay open when the order leaves it.
  const orderRouteId = orderStopsQuery.isFetching ? undefined : orderStop?.routeId;
  useEffect(() => {
    if (orderRouteId) router.setParams({ routeId: orderRouteId, orderId: undefined });
  }, [orderRouteId]);

  const routeDate = routeQuery.data?.date;
  const date =
    routeDate && routeDate >= today ? routeDate : (dateSchema.safeParse(params.date).data ?? today);
  const filters = { search: search || undefined, locationId };
  const ordersQuery = useUnplannedOrders(filters);
  const markersQuery = useUnplannedOrderMarkers(filters);

  const isGrouped = isGroupedByLocation(markersQuery.data);
  const hasTickedQuery = isGrouped && tickedOrderIds.length > 0 && tickedOrderIds.length <= MAX_PAGE_SIZE;
  const tickedQuery = useUnplannedOrderMarkers(hasTickedQuery ? { ids: tickedOrderIds } : null);
  const selectionQuery = hasTickedQuery ? tickedQuery : markersQuery;
  const routeLocationId = isGrouped ? routeQuery.data?.locationId : undefined;
  const nearbyQuery = useUnplannedOrderMarkers(
    routeLocationId ? { ...filters, locationId: routeLocationId } : null,
  );
  const nearbyOrders = (routeLocationId && nearbyQuery.data?.items) || [];

  // A search hides ticked orders, so only a complete list proves that one is no longer unplanned.
  const orderList =
    (search && !hasTickedQuery) || selectionQuery.isPlaceholderData ? undefined : selectionQuery.data;
  const selectedOrderIds = useMemo(() => {
    if (!orderList || orderList.totalCount > orderList.items.length) return tickedOrderIds;
    const unplannedIds = new Set(orderList.items.map((order) => order.id));
    return tickedOrderIds.filter((id) => unplannedIds.has(id));
  }, [orderList, tickedOrderIds]);

  const isOrdersView = params.view ? params.view === 'orders' : Boolean(orderId && !routeId);
  return {
    date,
    view: isOrdersView ? 'orders' : 'routes',
    routeId,
    search,
    locationId,
    routeQuery,
    routesQuery: useDayRoutes(date, date === today),
    ordersQuery,
    markersQuery,
    mappedOrders: unionBy(selectionQuery.data?.items ?? [], nearbyOrders, (order) => order.id),
    locationCounts: (isGrouped && !routeLocationId && markersQuery.data?.locationCounts) || [],
    selectedOrderIds,
    selectedStopId,
    selectView: (view) => router.setParams({ view }),
    selectRoute: useCallback(
      (route) => router.setParams({ date, routeId: route?.id, orderId: undefined, view: undefined }),
      [date],
    ),
    selectOrders: setTickedOrderIds,
    toggleOrder: useCallback((id) => setTickedOrderIds((ids) => xor(ids, [id])), []),
    toggleStop: useCallback((id) => setSelectedStopId((selectedId) => (selectedId === id ? null : id)), []),
  };
}
