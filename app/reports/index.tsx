import type { ReactNode } from 'react';

import { ReportsScreen } from '@/components/reports';
import { RequirePermission } from '@/components/shell';

export default function ReportsRoute(): ReactNode {
  return (
    <RequirePermission permission="reports.read">
      <ReportsScreen />
    </RequirePermission>
  );
}
