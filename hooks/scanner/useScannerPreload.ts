import { useEffect } from 'react';

import { preloadScanner } from '@/lib/scanner/preloadScanner';

import { useIsOnline } from '../useIsOnline';
import { usePermission } from '../useSession';

/** Prepares the scanner for the roles that work where there may be no connection. */
export function useScannerPreload(): void {
  const canOperateWarehouse = usePermission('warehouse.operate');
  const canWorkRoutes = usePermission('routes.work');
  const isEnabled = useIsOnline() && (canOperateWarehouse || canWorkRoutes);
  useEffect(() => {
    if (isEnabled) preloadScanner();
  }, [isEnabled]);
}
