import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditProductScreen } from '@/components/inventory/product';
import { RequirePermission } from '@/components/shell';

export default function EditProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="products.manage">
      <EditProductScreen id={id} />
    </RequirePermission>
  );
}
