import { useEffect } from 'react';

import { preloadDecoder } from '@/lib/scanner/preloadDecoder';
import { loadTonePlayers } from '@/lib/scanner/scanFeedback';

import { useIsOnline } from '../useIsOnline';
import { usePermission } from '../useSession';

/** Loads the tones, and the camera's decoder for the roles that work where there may be no connection. */
export function useScannerPreload(): void {
  const canOperateWarehouse = usePermission('warehouse.operate');
  const canWorkRoutes = usePermission('routes.work');
  const isEnabled = useIsOnline() && (canOperateWarehouse || canWorkRoutes);
  useEffect(() => void loadTonePlayers(), []);
  useEffect(() => {
    if (isEnabled) preloadDecoder();
  }, [isEnabled]);
}
