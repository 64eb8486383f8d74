import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditPurchaseOrderScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function EditPurchaseOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="purchasing.manage">
      <EditPurchaseOrderScreen id={id} />
    </RequirePermission>
  );
}
