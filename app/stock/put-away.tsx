import type { ReactNode } from 'react';

import { PutAwayScreen } from '@/components/inventory/bins';
import { RequirePermission } from '@/components/shell';

export default function PutAwayRoute(): ReactNode {
  return (
    <RequirePermission permission="warehouse.operate">
      <PutAwayScreen />
    </RequirePermission>
  );
}
