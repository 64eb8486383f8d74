import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionScreen } from '@/components/imports/connections';
import { RequirePermission } from '@/components/shell';

export default function ConnectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="company.manage">
      <ConnectionScreen id={id} />
    </RequirePermission>
  );
}
