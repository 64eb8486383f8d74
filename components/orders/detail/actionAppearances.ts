import type { MenuAction } from '@/components/core';
import type { OrderAction } from '@/domain/orders/actions';

export const actionAppearances: Record<OrderAction, Omit<MenuAction, 'onPress'>> = {
  map_skus: { label: 'Map SKUs', icon: 'link' },
  confirm: { label: 'Confirm order', icon: 'check' },
  pack: { label: 'Mark packed', icon: 'inventory-2' },
  scan_to_pack: { label: 'Scan to pack', icon: 'qr-code-scanner', description: 'Check each item into a box' },
  attach_label: { label: 'Attach carrier label', icon: 'qr-code-scanner' },
  request_label: {
    label: 'Request label',
    icon: 'label',
    description: 'Ask the office to buy it from the carrier',
  },
  print_label: { label: 'Print label', icon: 'print', description: 'With the box marks' },
  print_box_marks: { label: 'Print box marks', icon: 'print' },
  print_packing_slip: {
    label: 'Print packing slip',
    icon: 'print',
    description: 'What each box holds, without prices',
  },
  dispatch: { label: 'Dispatch', icon: 'outbox' },
  deliver: { label: 'Mark delivered', icon: 'check-circle' },
  plan_route: { label: 'Plan route', icon: 'route' },
  view_route: { label: 'View route', icon: 'route' },
  start_return: { label: 'Start a return', icon: 'assignment-return' },
  edit: { label: 'Edit order', icon: 'edit' },
  split: { label: 'Split order', icon: 'call-split', description: 'Move some items to a separate order' },
  copy: { label: 'Copy to a new order', icon: 'content-copy' },
  replace_label: {
    label: 'Replace label',
    icon: 'label-off',
    description: 'If the tracking number is wrong',
  },
  unpack: { label: 'Unpack', icon: 'unarchive', description: 'To change the items or the number of boxes' },
  restock: {
    label: 'Restock',
    icon: 'move-to-inbox',
    description: 'The boxes came back undelivered, or were lost',
  },
  cancel: { label: 'Cancel order', icon: 'cancel', isDestructive: true },
};
