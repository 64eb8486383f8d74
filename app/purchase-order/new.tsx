import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPurchaseOrderScreen } from '@/components/purchasing';
import { RequirePermission } from '@/components/shell';

export default function NewPurchaseOrderRoute(): ReactNode {
  const { productId, copyOf } = useLocalSearchParams<{ productId?: string; copyOf?: string }>();
  return (
    <RequirePermission permission="purchasing.manage">
      <NewPurchaseOrderScreen productId={productId} copyOf={copyOf} />
    </RequirePermission>
  );
}
