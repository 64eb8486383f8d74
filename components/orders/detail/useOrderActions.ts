import { router } from 'expo-router';
import { useState } from 'react';

import type { MenuAction } from '@/components/core';
import { getOrderActions, type OrderAction, type OrderActions } from '@/domain/orders/actions';
import type { Order } from '@/domain/orders/schemas';
import { useQueuedDispatchIds } from '@/hooks/useDispatch';
import { useConfirmOrder, usePackOrder, useRequestLabel } from '@/hooks/useOrderMutations';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { useCurrentUser } from '@/hooks/useSession';
import { getErrorMessage } from '@/lib/messages';

import { findShortages, type ProductShortage } from '../shortages';
import { useStepRunner } from '../useStepRunner';
import { actionAppearances } from './actionAppearances';

const NO_ACTIONS: OrderActions = { actions: [], nextAction: null };

export type OrderDialog =
  | { type: 'attach_label' | 'cancel' | 'deliver' | 'replace_label' | 'unpack' }
  | { type: 'shortage'; shortages: ProductShortage[] };

type BoundAction = MenuAction & { name: OrderAction };

export interface OrderControls {
  nextAction: BoundAction | undefined;
  otherActions: BoundAction[];
  printAction: BoundAction | undefined;
  findAction: (name: OrderAction) => BoundAction | undefined;
  isBusy: boolean;
  isDispatchQueued: boolean;
  errorMessage: string | null;
  boxCount: number;
  setBoxCount: (boxCount: number) => void;
  dialog: OrderDialog | null;
  closeDialog: () => void;
}

/** Binds the actions that `order` offers to the user to their requests, dialogs and screens. */
export function useOrderActions(order: Order): OrderControls {
  const { id, status } = order;
  const { role } = useCurrentUser();
  const isDispatchQueued = useQueuedDispatchIds().has(id);
  const confirmOrder = useConfirmOrder();
  const packOrder = usePackOrder();
  const requestLabel = useRequestLabel();
  const { printLabels, isPrinting } = usePrintLabels();
  const packingSlips = usePrintDocument('renderPackingSlips');
  const { runStep, isRunning } = useStepRunner();
  const [boxCount, setBoxCount] = useState(1);
  const [dialog, setDialog] = useState<OrderDialog | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: unknown): void {
    const shortages = status === 'new' && findShortages(error);
    if (shortages) setDialog({ type: 'shortage', shortages });
    else setErrorMessage(getErrorMessage(error));
  }

  const params = { id };
  const options = { onError: handleError };
  const handlers: Record<OrderAction, () => void> = {
    confirm: () => runStep(() => confirmOrder.submit({ params, body: {} }, options)),
    pack: () => runStep(() => packOrder.submit({ params, body: { boxCount } }, options)),
    request_label: () => runStep(() => requestLabel.submit({ params, body: {} }, options)),
    print_label: () => printLabels([id]),
    print_box_marks: () => printLabels([id], ['box_marks']),
    print_packing_slip: () => packingSlips.print({ query: { orderIds: [id] } }),
    attach_label: () => setDialog({ type: 'attach_label' }),
    replace_label: () => setDialog({ type: 'replace_label' }),
    deliver: () => setDialog({ type: 'deliver' }),
    unpack: () => setDialog({ type: 'unpack' }),
    cancel: () => setDialog({ type: 'cancel' }),
    map_skus: () => router.push(`/sku-mapping?orderId=${id}`),
    scan_to_pack: () => router.push(`/pack/${id}`),
    dispatch: () => router.push(`/dispatch/${id}`),
    restock: () => router.push(`/restock/${id}`),
    plan_route: () => router.push(`/planner?orderId=${id}`),
    view_route: () => router.push(`/route/${order.openRouteId}`),
    start_return: () => router.push(`/return/new?orderId=${id}`),
    edit: () => router.push(`/order/${id}/edit`),
    split: () => router.push(`/order/${id}/split`),
    copy: () => router.push(`/order/new?copyOf=${id}`),
  };

  const { actions, nextAction } = isDispatchQueued ? NO_ACTIONS : getOrderActions(order, role);
  const boundActions = actions.map((name) => ({
    ...actionAppearances[name],
    name,
    onPress() {
      setErrorMessage(null);
      handlers[name]();
    },
  }));

  return {
    nextAction: boundActions.find(({ name }) => name === nextAction),
    otherActions: boundActions.filter(({ name }) => name !== nextAction),
    printAction: boundActions.find(({ name }) => name === 'print_label' || name === 'print_box_marks'),
    findAction: (name) => boundActions.find((action) => action.name === name),
    isBusy: isRunning || isPrinting || packingSlips.isPending,
    isDispatchQueued,
    errorMessage,
    boxCount,
    setBoxCount,
    dialog,
    closeDialog: () => setDialog(null),
  };
}
