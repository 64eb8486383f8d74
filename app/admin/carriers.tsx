import type { ReactNode } from 'react';

import { CarriersScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function CarriersRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <CarriersScreen />
    </RequirePermission>
  );
}
