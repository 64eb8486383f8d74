import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditConnectionScreen } from '@/components/imports/connections';
import { RequirePermission } from '@/components/shell';

export default function EditConnectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="company.manage">
      <EditConnectionScreen id={id} />
    </RequirePermission>
  );
}
