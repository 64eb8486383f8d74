import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TransferScreen } from '@/components/inventory/transfers';
import { RequirePermission } from '@/components/shell';

export default function TransferRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="inventory.read">
      <TransferScreen id={id} />
    </RequirePermission>
  );
}
