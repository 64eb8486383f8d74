import { sortBy } from 'es-toolkit';

import type { Option } from '@/components/core';
import { useDayRoutes, useDrivers } from '@/hooks/planning/usePlanning';
import { formatCount, joinDetails } from '@/lib/format';

/** Drivers before managers, each with the routes that they have on `date`. */
export function useDriverOptions(date: string): Option[] {
  const drivers = useDrivers().data ?? [];
  const routes = useDayRoutes(date).data ?? [];
  return sortBy(drivers, ['role']).map(({ id, name, role }) => {
    const routeCount = routes.filter((route) => route.driverId === id && route.status !== 'done').length;
    return {
      value: id,
      label: name,
      description: joinDetails([
        role === 'manager' && 'Manager',
        routeCount > 0 ? `Has ${formatCount(routeCount, 'route')} that day` : 'Free that day',
      ]),
    };
  });
}
