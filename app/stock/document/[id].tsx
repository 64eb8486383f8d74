import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StockDocumentScreen } from '@/components/inventory/stock';
import { RequirePermission } from '@/components/shell';

export default function StockDocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="inventory.read">
      <StockDocumentScreen id={id} />
    </RequirePermission>
  );
}
