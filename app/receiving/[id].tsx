import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReceivingScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function ReceivingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <ReceivingScreen id={id} />
    </RequirePermission>
  );
}
