import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewOrderScreen } from '@/components/orders';
import { RequirePermission } from '@/components/shell';

export default function NewOrderRoute(): ReactNode {
  const { customerId, copyOf } = useLocalSearchParams<{ customerId?: string; copyOf?: string }>();
  return (
    <RequirePermission permission="orders.manage">
      <NewOrderScreen customerId={customerId} copyOf={copyOf} />
    </RequirePermission>
  );
}
