import type { ReactNode } from 'react';

import { CustomersScreen } from '@/components/customers';
import { RequirePermission } from '@/components/shell';

export default function CustomersRoute(): ReactNode {
  return (
    <RequirePermission permission="customers.manage">
      <CustomersScreen />
    </RequirePermission>
  );
}
