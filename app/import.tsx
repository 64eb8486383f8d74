import type { ReactNode } from 'react';

import { RequirePermission } from '@/components/shell';
import { ImportScreen } from '@/components/spreadsheets/import';

export default function ImportRoute(): ReactNode {
  return (
    <RequirePermission permission="orders.pack">
      <ImportScreen />
    </RequirePermission>
  );
}
