import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner(): ReactNode {
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="cloud-off" message="Offline. Showing saved data." />
  );
}
