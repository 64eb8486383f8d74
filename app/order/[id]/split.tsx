import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SplitOrderScreen } from '@/components/orders';
import { RequirePermission } from '@/components/shell';

export default function SplitOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="orders.pack">
      <SplitOrderScreen id={id} />
    </RequirePermission>
  );
}
