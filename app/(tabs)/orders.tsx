import type { ReactNode } from 'react';

import { OrdersScreen } from '@/components/orders';
import { RequirePermission } from '@/components/shell';

export default function OrdersRoute(): ReactNode {
  return (
    <RequirePermission permission="orders.read">
      <OrdersScreen />
    </RequirePermission>
  );
}
