import type { ReactNode } from 'react';

import { InventoryScreen } from '@/components/inventory';
import { RequirePermission } from '@/components/shell';

export default function InventoryRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.read">
      <InventoryScreen />
    </RequirePermission>
  );
}
