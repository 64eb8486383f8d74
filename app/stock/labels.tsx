import type { ReactNode } from 'react';

import { LabelListScreen } from '@/components/inventory/stock';
import { RequirePermission } from '@/components/shell';

export default function LabelListRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.read">
      <LabelListScreen />
    </RequirePermission>
  );
}
