import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCompatibilityStore } from '@/store/compatibility';

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isUpdateRequired = useCompatibilityStore((state) => state.isUpdateRequired);
  if (!useHasBeenFocused()) return null;
  if (isUpdateRequired) {
    return (
      <Banner
        tone="danger"
        icon="system-update"
        title="Update Loadbay"
        message="This version is too old for the server. Your unsent work is kept and will be sent after the update."
      />
    );
  }
  return isOnline ? null : <Banner tone="warning" icon="cloud-off" message="Offline. Showing saved data." />;
}
