import type { ReactNode } from 'react';

import { AuditLogScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function AuditLogRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <AuditLogScreen />
    </RequirePermission>
  );
}
