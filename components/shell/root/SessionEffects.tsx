import { memo, type ReactNode, startTransition, useEffect, useState } from 'react';

import { usePickingWorkingSet } from '@/hooks/picking/usePickLists';
import { usePushNotifications } from '@/hooks/push/usePushNotifications';
import { useScannerPreload } from '@/hooks/scanner/useScannerPreload';
import { useStocktakeWorkingSet } from '@/hooks/stocktakes/useStocktakes';
import { useProfileRefresh } from '@/hooks/useSignIn';
import { useCompany } from '@/hooks/useCompany';
import { useDeliveryWorkingSet } from '@/hooks/deliveries/useDeliveries';
import { useDispatchWorkingSet } from '@/hooks/useDispatch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useLocations } from '@/hooks/useLocations';
import { useReturnWorkingSet } from '@/hooks/useReturns';
import { useReceivingWorkingSet } from '@/hooks/usePurchaseOrders';
import { useAppliedItemCleanup } from '@/hooks/useSyncProblems';
import { useTodoQuery } from '@/hooks/useTodos';
import { useTransferWorkingSet } from '@/hooks/useTransfers';

/**
 * Hooks that run for as long as a user is signed in, whichever screen is open. Each is behind a getter, so that
 * the web build evaluates its modules when it mounts, and not before the first screen.
 */
const sessionHookGetters = [
  () => useProfileRefresh,
  () => useAppliedItemCleanup,
  () => useLiveUpdates,
  () => usePushNotifications,
  // Loaded at sign-in, so that any screen can read them offline.
  () => useCompany,
  () => useLocations,
  () => useScannerPreload,
  () => usePickingWorkingSet,
  () => useDispatchWorkingSet,
  () => useReceivingWorkingSet,
  () => useDeliveryWorkingSet,
  () => useTransferWorkingSet,
  () => useReturnWorkingSet,
  () => useStocktakeWorkingSet,
  () => useTodoQuery,
];

const SessionHook = memo(function SessionHook({ useHook }: { useHook: () => unknown }): ReactNode {
  useHook();
  return null;
});

/** Mounts one hook per background render. Together, their requests would block a first tap or scroll. */
export function SessionEffects(): ReactNode {
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount < sessionHookGetters.length) startTransition(() => setMountedCount(mountedCount + 1));
  }, [mountedCount]);
  return sessionHookGetters
    .slice(0, mountedCount)
    .map((getHook, index) => <SessionHook key={index} useHook={getHook()} />);
}
