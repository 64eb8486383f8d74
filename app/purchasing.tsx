import type { ReactNode } from 'react';

import { PurchasingScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function PurchasingRoute(): ReactNode {
  return (
    <RequirePermission permission="purchasing.manage">
      <PurchasingScreen />
    </RequirePermission>
  );
}
