import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { usePlanner } from '@/hooks/planning/usePlanner';
import { formatWeekdayDate } from '@/lib/format';

import { UnplannedPane } from './orders/UnplannedPane';
import { RoutePane } from './route/RoutePane';
import { RouteListPane } from './RouteListPane';

export function PlannerScreen(): ReactNode {
  const planner = usePlanner();
  const routePane = planner.routeId ? <RoutePane planner={planner} /> : <RouteListPane planner={planner} />;
  return (
    <ScreenLayout
      title="Route Planner"
      subtitle={formatWeekdayDate(planner.date)}
      backHref="/deliveries"
      isScrollable={false}
      toolbar={
        <SegmentedControl
          label="Planner view"
          value={planner.view}
          onChange={planner.selectView}
          options={[
            { value: 'routes', label: 'Routes' },
            { value: 'orders', label: 'Unplanned', badgeCount: planner.ordersQuery.data?.totalCount },
          ]}
        />
      }
    >
      {planner.view === 'orders' ? <UnplannedPane planner={planner} /> : routePane}
    </ScreenLayout>
  );
}
