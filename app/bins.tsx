import type { ReactNode } from 'react';

import { BinListScreen } from '@/components/inventory/bins';
import { RequirePermission } from '@/components/shell';

export default function BinListRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.read">
      <BinListScreen />
    </RequirePermission>
  );
}
