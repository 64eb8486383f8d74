import { Fragment, type ReactNode } from 'react';

import { Deferred, StatTile, TileGrid } from '@/components/core';
import { getFigureFilters, getLowStockFilters } from '@/domain/dashboard/listFilters';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import type { DashboardCardProps } from './DashboardCardProps';
import { TrafficTile } from './TrafficTile';
import { useListOpener } from './useListOpener';
import { WeatherTile } from './WeatherTile';

export function DashboardTiles({ dashboard, updatedAt }: DashboardCardProps): ReactNode {
  const { openOrders, openInventory } = useListOpener();
  const { orderCounts, lowStockCount } = dashboard;
  // Under the order cards, only the first row of tiles is above a phone's fold.
  const LaterTile = useBreakpoints().isPhone && orderCounts ? Deferred : Fragment;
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
        <LaterTile>
          <StatTile
            label="Pending labels"
            value={orderCounts.pendingLabel}
            caption={orderCounts.pendingLabel === 1 ? 'Order' : 'Orders'}
            icon="label"
            tone={orderCounts.pendingLabel > 0 ? 'warning' : 'neutral'}
            updatedAt={updatedAt}
            onPress={() => openOrders(getFigureFilters(dashboard, 'pendingLabel'))}
          />
        </LaterTile>
      )}
      <LaterTile>
        <TrafficTile dashboard={dashboard} updatedAt={updatedAt} />
      </LaterTile>
      <LaterTile>
        <WeatherTile weather={dashboard.weather} />
      </LaterTile>
    </TileGrid>
  );
}
