import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewReturnScreen } from '@/components/returns';
import { RequirePermission } from '@/components/shell';

export default function NewReturnRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <NewReturnScreen orderId={orderId} />
    </RequirePermission>
  );
}
