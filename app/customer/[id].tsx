import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerScreen } from '@/components/customers';
import { RequirePermission } from '@/components/shell';

export default function CustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="customers.manage">
      <CustomerScreen id={id} />
    </RequirePermission>
  );
}
