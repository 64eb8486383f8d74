import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditOrderScreen } from '@/components/orders';
import { RequirePermission } from '@/components/shell';

export default function EditOrderRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  return (
    <RequirePermission permission="orders.manage">
      <EditOrderScreen id={id} section={section} />
    </RequirePermission>
  );
}
