import type { ReactNode } from 'react';

import { LocationsScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function LocationsRoute(): ReactNode {
  return (
    <RequirePermission permission="company.manage">
      <LocationsScreen />
    </RequirePermission>
  );
}
