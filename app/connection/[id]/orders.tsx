import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SourceOrdersScreen } from '@/components/imports/connections';
import { RequirePermission } from '@/components/shell';

export default function SourceOrdersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="company.manage">
      <SourceOrdersScreen id={id} />
    </RequirePermission>
  );
}
