import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteScreen } from '@/components/deliveries';
import { RequirePermission } from '@/components/shell';

export default function RouteDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="routes.work">
      <RouteScreen key={id} id={id} />
    </RequirePermission>
  );
}
