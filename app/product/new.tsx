import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewProductScreen } from '@/components/inventory/product';
import { RequirePermission } from '@/components/shell';

export default function NewProductRoute(): ReactNode {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  return (
    <RequirePermission permission="products.manage">
      <NewProductScreen barcode={barcode} />
    </RequirePermission>
  );
}
