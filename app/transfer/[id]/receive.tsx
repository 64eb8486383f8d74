import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReceiveTransferScreen } from '@/components/inventory/transfers';
import { RequirePermission } from '@/components/shell';

export default function ReceiveTransferRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <ReceiveTransferScreen id={id} />
    </RequirePermission>
  );
}
