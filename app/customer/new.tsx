import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewCustomerScreen } from '@/components/customers';
import { RequirePermission } from '@/components/shell';

export default function NewCustomerRoute(): ReactNode {
  const { search } = useLocalSearchParams<{ search?: string }>();
  return (
    <RequirePermission permission="customers.manage">
      <NewCustomerScreen search={search} />
    </RequirePermission>
  );
}
