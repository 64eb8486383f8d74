import type { ReactNode } from 'react';

import { ConnectionFormScreen } from '@/components/imports/connections';
import { RequirePermission } from '@/components/shell';

export default function NewConnectionRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <ConnectionFormScreen />
    </RequirePermission>
  );
}
