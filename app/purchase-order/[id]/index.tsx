import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PurchaseOrderScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function PurchaseOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="purchasing.read">
      <PurchaseOrderScreen id={id} />
    </RequirePermission>
  );
}
