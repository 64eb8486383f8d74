import type { ReactNode } from 'react';

import { TransferListScreen } from '@/components/inventory/transfers';
import { RequirePermission } from '@/components/shell';

export default function TransferListRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.read">
      <TransferListScreen />
    </RequirePermission>
  );
}
