import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { DispatchScreen } from '@/components/dispatch';
import { RequirePermission } from '@/components/shell';

export default function DispatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <DispatchScreen id={id} onOpenOrder={(nextId) => navigation.setParams({ id: nextId })} />
    </RequirePermission>
  );
}
