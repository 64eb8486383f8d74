import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignatureScreen } from '@/components/deliveries';
import { RequirePermission } from '@/components/shell';

export default function SignatureRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="routes.work">
      <SignatureScreen key={id} id={id} />
    </RequirePermission>
  );
}
