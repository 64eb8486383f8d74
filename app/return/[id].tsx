import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReturnScreen } from '@/components/returns';
import { RequirePermission } from '@/components/shell';

export default function ReturnRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <ReturnScreen id={id} />
    </RequirePermission>
  );
}
