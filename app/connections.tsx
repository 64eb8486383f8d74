import type { ReactNode } from 'react';

import { ConnectionsScreen } from '@/components/imports/connections';
import { RequirePermission } from '@/components/shell';

export default function ConnectionsRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <ConnectionsScreen />
    </RequirePermission>
  );
}
