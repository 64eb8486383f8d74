import type { ReactNode } from 'react';

import { StatTile, TileGrid } from '@/components/core';
import { getFigureFilters, getLowStockFilters } from '@/domain/dashboard/listFilters';

import type { DashboardCardProps } from './DashboardCardProps';
import { TrafficTile } from './TrafficTile';
import { useListOpener } from './useListOpener';
import { WeatherTile } from './WeatherTile';

export function DashboardTiles({ dashboard, updatedAt }: DashboardCardProps): ReactNode {
  const { openOrders, openInventory } = useListOpener();
  const { orderCounts, lowStockCount } = dashboard;
  return (
    <TileGrid>
      {orderCounts && (
        <StatTile
          label="In transit"
          value={orderCounts.inTransit}
          caption={orderCounts.inTransit === 1 ? 'Shipment' : 'Shipments'}
          icon="local-shipping"
          tone="transit"
          updatedAt={updatedAt}
          onPress={() => openOrders(getFigureFilters(dashboard, 'inTransit'))}
        />
      )}
      {lowStockCount !== null && (
        <StatTile
          label="Low stock"
          value={lowStockCount}
          caption={lowStockCount === 1 ? 'Product' : 'Products'}
          icon="trending-down"
          tone={lowStockCount > 0 ? 'warning' : 'neutral'}
          updatedAt={updatedAt}
          onPress={() => openInventory(getLowStockFilters(dashboard))}
        />
      )}
      {orderCounts && (
        <StatTile
          label="Pending labels"
          value={orderCounts.pendingLabel}
          caption={orderCounts.pendingLabel === 1 ? 'Order' : 'Orders'}
          icon="label"
          tone={orderCounts.pendingLabel > 0 ? 'warning' : 'neutral'}
          updatedAt={updatedAt}
          onPress={() => openOrders(getFigureFilters(dashboard, 'pendingLabel'))}
        />
      )}
      <TrafficTile dashboard={dashboard} updatedAt={updatedAt} />
      <WeatherTile weather={dashboard.weather} />
    </TileGrid>
  );
}
