import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PickListScreen } from '@/components/picking';
import { RequirePermission } from '@/components/shell';

export default function PickListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <PickListScreen id={id} />
    </RequirePermission>
  );
}
