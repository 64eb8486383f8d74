import type { ReactNode } from 'react';

import { EmptyState } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useOpenTab } from '@/hooks/useOpenTab';

export default function NotFoundRoute(): ReactNode {
  const openTab = useOpenTab();
  return (
    <ScreenLayout title="Page not found">
      <EmptyState
        icon="link-off"
        title="There's nothing here"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Dashboard', onPress: () => openTab('/') }}
      />
    </ScreenLayout>
  );
}
