import type { ReactNode } from 'react';

import { CountScreen } from '@/components/inventory/stock';
import { RequirePermission } from '@/components/shell';

export default function CountRoute(): ReactNode {
  return (
    <RequirePermission permission="warehouse.operate">
      <CountScreen />
    </RequirePermission>
  );
}
