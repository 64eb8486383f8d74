import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RestockScreen } from '@/components/dispatch';
import { RequirePermission } from '@/components/shell';

export default function RestockRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <RestockScreen id={id} />
    </RequirePermission>
  );
}
