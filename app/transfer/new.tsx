import type { ReactNode } from 'react';

import { SendTransferScreen } from '@/components/inventory/transfers';
import { RequirePermission } from '@/components/shell';

export default function SendTransferRoute(): ReactNode {
  return (
    <RequirePermission permission="warehouse.operate">
      <SendTransferScreen />
    </RequirePermission>
  );
}
