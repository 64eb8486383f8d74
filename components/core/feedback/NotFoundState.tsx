import type { ReactNode } from 'react';

import { useOpenTab } from '@/hooks/useOpenTab';

import { EmptyState } from './EmptyState';

export function NotFoundState({ title = 'Not found' }: { title?: string }): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="link-off"
      title={title}
      message="The link may be mistyped or out of date."
      action={{ label: 'Go to Dashboard', onPress: () => openTab('/') }}
    />
  );
}
