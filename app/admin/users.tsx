import type { ReactNode } from 'react';

import { UsersScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function UsersRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <UsersScreen />
    </RequirePermission>
  );
}
