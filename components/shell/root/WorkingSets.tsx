import type { ReactNode } from 'react';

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
  const { step } = useIdleStep((index) => !isPreloadingTabs && index < groups.length);
  return groups.slice(0, step).map((Group, index) => <Group key={index} />);
}
