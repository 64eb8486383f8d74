import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LoadCheckScreen } from '@/components/deliveries';
import { RequirePermission } from '@/components/shell';

export default function LoadCheckRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="routes.work">
      <LoadCheckScreen key={id} id={id} />
    </RequirePermission>
  );
}
