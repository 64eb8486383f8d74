import type { ReactNode } from 'react';

import { CounterSaleScreen } from '@/components/inventory/stock';
import { RequirePermission } from '@/components/shell';

export default function CounterSaleRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.sell">
      <CounterSaleScreen />
    </RequirePermission>
  );
}
