import type { ReactNode } from 'react';

import { ReturnsScreen } from '@/components/returns';
import { RequirePermission } from '@/components/shell';

export default function ReturnsRoute(): ReactNode {
  return (
    <RequirePermission permission="warehouse.operate">
      <ReturnsScreen />
    </RequirePermission>
  );
}
