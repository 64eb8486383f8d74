import type { ReactNode } from 'react';

import { ReorderScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function ReorderRoute(): ReactNode {
  return (
    <RequirePermission permission="purchasing.manage">
      <ReorderScreen />
    </RequirePermission>
  );
}
