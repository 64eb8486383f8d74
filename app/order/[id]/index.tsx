import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderScreen } from '@/components/orders';
import { RequirePermission } from '@/components/shell';

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="orders.read">
      <OrderScreen id={id} />
    </RequirePermission>
  );
}
