import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UserScreen } from '@/components/admin';
import { RequirePermission } from '@/components/shell';

export default function UserRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="company.manage">
      <UserScreen id={id} />
    </RequirePermission>
  );
}
