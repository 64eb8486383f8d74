import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, Row, SearchBar } from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { sizes, spacing } from '@/constants';
import { useAddStops } from '@/hooks/planning/usePlanning';
import { formatCount } from '@/lib/format';
import { setSearchParam } from '@/lib/navigation';

import type { PaneProps } from '../PaneProps';
import { RouteChoiceSheet } from '../RouteChoiceSheet';
import { NewRouteSheet } from '../RouteFormSheets';
import { UnplannedOrderList } from './UnplannedOrderList';

export function UnplannedPane({ planner, map }: PaneProps): ReactNode {
  const { date, search, locationId, ordersQuery, markersQuery, selectedOrderIds: orderIds } = planner;
  const route = planner.routeQuery.data;
  const listedOrders = ordersQuery.data?.pages.flatMap((page) => page.items) ?? [];
  const addStops = useAddStops();
  const [sheet, setSheet] = useState<'newRoute' | 'routeChoice' | null>(null);
  const hasSeveralLocations = (markersQuery.data?.locationCounts.length ?? 0) > 1;
  const addLabel = `Add ${formatCount(orderIds.length, 'order')} to route`;

  function showRoute(targetRoute: { id: string }): void {
    planner.selectOrders([]);
    planner.selectRoute(targetRoute);
  }

  async function addToRoute({ id }: { id: string }): Promise<void> {
    if (await addStops.submit({ params: { id }, body: { orderIds } })) showRoute({ id });
  }

  function handleAdd(): void {
    if (route) void addToRoute(route);
    else setSheet(planner.routesQuery.data?.length === 0 ? 'newRoute' : 'routeChoice');
  }

  const newRouteProps = {
    date,
    orderIds,
    locationId: [...planner.mappedOrders, ...listedOrders].find((order) => order.id === orderIds[0])
      ?.locationId,
    onCreated: showRoute,
    onClose: () => setSheet(null),
  };
  return (
    <>
      <View style={styles.toolbar}>
        <SearchBar
          label="Search unplanned orders"
          placeholder="Name, address or number"
          value={search}
          onChange={setSearchParam}
        />
        {(hasSeveralLocations || locationId !== undefined) && (
          <Row>
            <LocationFilterChip value={locationId} onChange={(id) => router.setParams({ locationId: id })} />
          </Row>
        )}
      </View>
      <UnplannedOrderList
        query={ordersQuery}
        markersQuery={markersQuery}
        date={date}
        header={!search && map}
        selectedIds={orderIds}
        onSelect={planner.selectOrders}
        onToggle={planner.toggleOrder}
        onClearFilters={
          search || locationId
            ? () => router.setParams({ search: undefined, locationId: undefined })
            : undefined
        }
      />
      {orderIds.length > 0 && (
        <ActionBar>
          <Button
            label={addLabel}
            icon="add"
            isLoading={addStops.isPending || planner.routesQuery.isLoading}
            onPress={handleAdd}
          />
        </ActionBar>
      )}
      {sheet === 'newRoute' && <NewRouteSheet {...newRouteProps} />}
      {sheet === 'routeChoice' && (
        <RouteChoiceSheet
          {...newRouteProps}
          title="Add to which route?"
          onSelect={(route) => void addToRoute(route)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
