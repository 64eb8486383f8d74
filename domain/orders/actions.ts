import { hasPermission, type Permission, type Role } from '@/domain/auth/permissions';
import { sumQty } from '@/domain/common/quantities';
import { canRestockOrder } from '@/domain/dispatch/scanCheck';
import { hasPackingSlip } from '@/domain/printing/rules';

import { isBeforePacking, isOrderOpen } from './editRules';
import {
  hasUnmappedLine,
  isAwaitingCarrierLabel,
  isOrderPackable,
  validateConfirm,
  validateMarkDelivered,
} from './rules';
import type { Order, OrderLine } from './schemas';
import { isTransitionAllowed } from './transitions';

type SummaryState = Pick<
  Order,
  'number' | 'status' | 'labelStatus' | 'fulfillmentMethod' | 'needsReview' | 'isBackordered'
>;
type OrderState = SummaryState &
  Pick<Order, 'openRouteId'> & { lines: readonly Pick<OrderLine, 'productId' | 'qty' | 'qtyReserved'>[] };

interface ActionRule<State> {
  permission: Permission;
  isAvailable: (order: State) => boolean;
  /** Whether the available action can be the order's next step. Defaults to true. */
  isNextStep?: (order: State) => boolean;
}

const bulkActionRules = {
  confirm: { permission: 'orders.manage', isAvailable: (order) => !validateConfirm(order) },
  pack: { permission: 'orders.pack', isAvailable: isOrderPackable },
  request_label: {
    permission: 'orders.pack',
    isAvailable: (order) =>
      isTransitionAllowed(order.status, 'store_label') && order.labelStatus !== 'pending',
  },
  deliver: { permission: 'orders.manage', isAvailable: (order) => !validateMarkDelivered(order) },
} satisfies Record<string, ActionRule<SummaryState>>;
export type BulkOrderAction = keyof typeof bulkActionRules;

function hasBoxes(order: OrderState): boolean {
  return isOrderOpen(order) && !isBeforePacking(order);
}

function hasOwnLabel(order: OrderState): boolean {
  return order.labelStatus === 'ready' && order.fulfillmentMethod !== 'carrier';
}

function isReadyToDispatch(order: OrderState): boolean {
  return isTransitionAllowed(order.status, 'dispatch') && !order.needsReview;
}

const secondaryAction = { isNextStep: () => false };

/** In the priority in which the actions are considered for the next step. */
const actionRules = {
  map_skus: {
    permission: 'orders.manage',
    isAvailable: (order) => order.status === 'new' && hasUnmappedLine(order.lines),
  },
  attach_label: { permission: 'orders.pack', isAvailable: isAwaitingCarrierLabel },
  ...bulkActionRules,
  scan_to_pack: { ...secondaryAction, ...bulkActionRules.pack },
  dispatch: {
    permission: 'warehouse.operate',
    isAvailable: isReadyToDispatch,
  },
  print_label: {
    permission: 'orders.pack',
    isAvailable: (order) => hasBoxes(order) && hasOwnLabel(order),
    isNextStep: isReadyToDispatch,
  },
  print_box_marks: {
    permission: 'orders.pack',
    isAvailable: (order) => hasBoxes(order) && !hasOwnLabel(order),
    isNextStep: isReadyToDispatch,
  },
  print_packing_slip: { ...secondaryAction, permission: 'orders.pack', isAvailable: hasPackingSlip },
  plan_route: {
    permission: 'routes.plan',
    isAvailable: (order) =>
      order.fulfillmentMethod === 'own_delivery' &&
      order.status !== 'new' &&
      isOrderOpen(order) &&
      !order.openRouteId,
    isNextStep: (order) => order.status === 'dispatched',
  },
  view_route: {
    permission: 'routes.plan',
    isAvailable: (order) => order.openRouteId !== null,
    isNextStep: (order) => order.status === 'dispatched' || order.status === 'out_for_delivery',
  },
  start_return: { permission: 'warehouse.operate', isAvailable: (order) => order.status === 'delivered' },
  edit: { ...secondaryAction, permission: 'orders.manage', isAvailable: isOrderOpen },
  split: {
    permission: 'orders.pack',
    isAvailable: (order) => isBeforePacking(order) && sumQty(order.lines) > 1,
    isNextStep: (order) =>
      order.isBackordered && !order.needsReview && order.lines.some((line) => line.qtyReserved > 0),
  },
  copy: { permission: 'orders.manage', isAvailable: () => true, isNextStep: (order) => !isOrderOpen(order) },
  replace_label: {
    ...secondaryAction,
    permission: 'orders.pack',
    isAvailable: (order) =>
      isTransitionAllowed(order.status, 'void_label') && order.fulfillmentMethod === 'carrier',
  },
  unpack: {
    ...secondaryAction,
    permission: 'orders.pack',
    isAvailable: (order) => isTransitionAllowed(order.status, 'unpack'),
  },
  restock: {
    ...secondaryAction,
    permission: 'warehouse.operate',
    isAvailable: (order) => canRestockOrder(order.status),
  },
  cancel: {
    ...secondaryAction,
    permission: 'orders.manage',
    isAvailable: (order) => isTransitionAllowed(order.status, 'cancel'),
  },
} satisfies Record<string, ActionRule<OrderState>>;
export type OrderAction = keyof typeof actionRules;

export interface OrderActions {
  actions: OrderAction[];
  /** One of `actions`. Null while the order waits for another role, for stock or for a job. */
  nextAction: OrderAction | null;
}

function selectActions<Action extends string, State>(
  rules: Record<Action, ActionRule<State>>,
  order: State,
  role: Role,
): Action[] {
  return (Object.keys(rules) as Action[]).filter(
    (action) => hasPermission(role, rules[action].permission) && rules[action].isAvailable(order),
  );
}

export function getOrderActions(order: OrderState, role: Role): OrderActions {
  const rules: Record<OrderAction, ActionRule<OrderState>> = actionRules;
  const actions = selectActions(rules, order, role);
  return { actions, nextAction: actions.find((action) => rules[action].isNextStep?.(order) ?? true) ?? null };
}

/** The subset of `getOrderActions` that also works on many orders, which needs only a list row. */
export function getBulkOrderActions(order: SummaryState, role: Role): BulkOrderAction[] {
  return selectActions(bulkActionRules, order, role);
}
