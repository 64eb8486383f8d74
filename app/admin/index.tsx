import type { ReactNode } from 'react';

import { AdministrationScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function AdministrationRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <AdministrationScreen />
    </RequirePermission>
  );
}
