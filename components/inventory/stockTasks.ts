import { router } from 'expo-router';

import type { MenuAction } from '@/components/core';
import type { IconName } from '@/constants';
import { hasPermission, type Permission, type Role } from '@/domain/auth/permissions';
import type { StockTask } from '@/hooks/inventory/useStockDrafts';

interface StockTaskEntry {
  label: string;
  /** What an unfinished one is called. */
  noun: string;
  icon: IconName;
  pathname: string;
  permission: Permission;
}

export const stockTasks: Record<StockTask, StockTaskEntry> = {
  count: {
    label: 'Count stock',
    noun: 'count',
    icon: 'fact-check',
    pathname: '/stock/count',
    permission: 'warehouse.operate',
  },
  adjustment: {
    label: 'Adjust stock',
    noun: 'adjustment',
    icon: 'exposure',
    pathname: '/stock/adjustment',
    permission: 'warehouse.operate',
  },
  counter_sale: {
    label: 'Counter sale',
    noun: 'sale',
    icon: 'point-of-sale',
    pathname: '/stock/sale',
    permission: 'inventory.sell',
  },
  transfer: {
    label: 'New transfer',
    noun: 'transfer',
    icon: 'swap-horiz',
    pathname: '/transfer/new',
    permission: 'warehouse.operate',
  },
  labels: {
    label: 'Print barcodes',
    noun: 'label list',
    icon: 'print',
    pathname: '/stock/labels',
    permission: 'inventory.read',
  },
};

export function openStockTask(
  task: StockTask,
  params: { productId?: string; locationId?: string } = {},
): void {
  router.push({ pathname: stockTasks[task].pathname, params });
}

/** Returns a menu action for each of `tasks` that `role` may do. */
export function createStockTaskActions(
  role: Role,
  tasks: readonly StockTask[],
  params: Parameters<typeof openStockTask>[1],
): MenuAction[] {
  return tasks.flatMap((task) => {
    const { label, icon, permission } = stockTasks[task];
    return hasPermission(role, permission) ? { label, icon, onPress: () => openStockTask(task, params) } : [];
  });
}
