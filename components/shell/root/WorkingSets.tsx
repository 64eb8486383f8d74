import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { useDeliveryWorkingSet } from '@/hooks/deliveries/useDeliveries';
import { usePickingWorkingSet } from '@/hooks/picking/usePickLists';
import { useScannerPreload } from '@/hooks/scanner/useScannerPreload';
import { useStocktakeWorkingSet } from '@/hooks/stocktakes/useStocktakes';
import { useDispatchWorkingSet } from '@/hooks/useDispatch';
import { useIdleStep } from '@/hooks/useIdleStep';
import { useReceivingWorkingSet } from '@/hooks/usePurchaseOrders';
import { useReturnWorkingSet } from '@/hooks/useReturns';
import { useTodoQuery } from '@/hooks/useTodos';
import { useTransferWorkingSet } from '@/hooks/useTransfers';

import { useIsPreloadingTabs } from './TabPreloader';

/** On a slow network the app is not idle for a long time, in which the user may walk out of coverage. */
const MAX_WAIT_MS = 3_000;

function OutboundWorkingSets(): ReactNode {
  useScannerPreload();
  usePickingWorkingSet();
  useDispatchWorkingSet();
  useDeliveryWorkingSet();
  return null;
}

function InboundWorkingSets(): ReactNode {
  useReceivingWorkingSet();
  useTransferWorkingSet();
  useReturnWorkingSet();
  return null;
}

function TaskWorkingSets(): ReactNode {
  useStocktakeWorkingSet();
  useTodoQuery();
  return null;
}

const groups = [OutboundWorkingSets, InboundWorkingSets, TaskWorkingSets];

/**
 * Keeps the records that the user may need offline current. They load after the open screen and the tabs, a group
 * at a time, because together they would block a first tap or scroll.
 */
export function WorkingSets(): ReactNode {
  const isPreloadingTabs = useIsPreloadingTabs();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsOverdue(true)), MAX_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  const { step } = useIdleStep((index) => !isPreloadingTabs && !isOverdue && index < groups.length);
  return (isOverdue ? groups : groups.slice(0, step)).map((Group, index) => <Group key={index} />);
}
