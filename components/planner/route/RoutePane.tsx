import type { ReactNode } from 'react';

import { EmptyState, QueryFallback, Stack } from '@/components/core';

import type { PaneProps } from '../PaneProps';
import { RouteEditor } from './RouteEditor';

export function RoutePane({ planner, map }: PaneProps): ReactNode {
  const { routeQuery, selectRoute } = planner;
  const route = routeQuery.data;
  if (route) return <RouteEditor key={route.id} route={route} planner={planner} map={map} />;
  if (routeQuery.isMissing) {
    return (
      <EmptyState
        icon="route"
        title="This route was discarded"
        action={{ label: 'All routes', onPress: () => selectRoute(null) }}
      />
    );
  }
  return (
    <Stack padding="xl">
      <QueryFallback query={routeQuery} />
    </Stack>
  );
}
