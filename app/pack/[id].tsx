import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { PackScreen } from '@/components/packing';
import { RequirePermission } from '@/components/shell';

export default function PackRoute(): ReactNode {
  const { id, pickListId } = useLocalSearchParams<{ id: string; pickListId?: string }>();
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  return (
    <RequirePermission permission="orders.pack">
      <PackScreen
        orderId={id}
        pickListId={pickListId}
        onOpenOrder={(nextId) => navigation.setParams({ id: nextId })}
      />
    </RequirePermission>
  );
}
