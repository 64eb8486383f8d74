import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductScreen } from '@/components/inventory/product';
import { RequirePermission } from '@/components/shell';

export default function ProductRoute(): ReactNode {
  const { id, locationId } = useLocalSearchParams<{ id: string; locationId?: string }>();
  return (
    <RequirePermission permission="inventory.read">
      <ProductScreen key={id} id={id} locationId={locationId} />
    </RequirePermission>
  );
}
