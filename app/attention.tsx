import type { ReactNode } from 'react';

import { IncidentsScreen } from '@/components/incidents';
import { RequirePermission } from '@/components/shell';

export default function AttentionRoute(): ReactNode {
  return (
    <RequirePermission permission="incidents.manage">
      <IncidentsScreen />
    </RequirePermission>
  );
}
