import type { ReactNode } from 'react';

import { usePermission } from '@/hooks/useSession';

import { DriverRoutesScreen } from './DriverRoutesScreen';
import { RouteListScreen } from './RouteListScreen';

export function DeliveriesScreen(): ReactNode {
  return usePermission('routes.plan') ? <RouteListScreen /> : <DriverRoutesScreen />;
}
