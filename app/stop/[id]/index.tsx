import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StopScreen } from '@/components/deliveries';
import { RequirePermission } from '@/components/shell';

export default function StopRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="routes.work">
      <StopScreen key={id} id={id} />
    </RequirePermission>
  );
}
