import type { ReactNode } from 'react';

import { AdjustmentScreen } from '@/components/inventory/stock';
import { RequirePermission } from '@/components/shell';

export default function AdjustmentRoute(): ReactNode {
  return (
    <RequirePermission permission="warehouse.operate">
      <AdjustmentScreen />
    </RequirePermission>
  );
}
