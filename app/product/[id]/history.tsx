import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MovementHistoryScreen } from '@/components/inventory/product';
import { RequirePermission } from '@/components/shell';

export default function MovementHistoryRoute(): ReactNode {
  const { id, locationId } = useLocalSearchParams<{ id: string; locationId?: string }>();
  return (
    <RequirePermission permission="inventory.read">
      <MovementHistoryScreen id={id} locationId={locationId} />
    </RequirePermission>
  );
}
