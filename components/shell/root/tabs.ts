import { useSegments } from 'expo-router';
import { useState } from 'react';

import type { NavigationItem } from '@/components/core';
import { hasPermission, type Permission } from '@/domain/auth/permissions';
import { useSwitchTab } from '@/hooks/useOpenTab';
import { useCurrentUser } from '@/hooks/useSession';

export interface Tab extends NavigationItem {
  permission: Permission;
}

/** `key` is the name of the route file in `app/(tabs)`. */
export const tabs: Tab[] = [
  { key: 'index', label: 'Dashboard', icon: 'dashboard', permission: 'account.use' },
  { key: 'orders', label: 'Orders', icon: 'receipt-long', permission: 'orders.read' },
  { key: 'warehouse', label: 'Warehouse', icon: 'warehouse', permission: 'warehouse.operate' },
  { key: 'deliveries', label: 'Deliveries', icon: 'local-shipping', permission: 'routes.work' },
  { key: 'more', label: 'More', icon: 'menu', permission: 'account.use' },
];

/** The tab of a screen above the tabs, by the first segment of its path. Other screens belong to More. */
const defaultTabKeys: Record<string, string> = {
  order: 'orders',
  pack: 'orders',
  'pick-list': 'warehouse',
  dispatch: 'warehouse',
  restock: 'warehouse',
  receiving: 'warehouse',
  route: 'deliveries',
  stop: 'deliveries',
  planner: 'deliveries',
  'plan-day': 'deliveries',
};

interface TabNavigation {
  items: NavigationItem[];
  activeKey: string | undefined;
  onSelect: (key: string) => void;
}

/**
 * The props of TabBar and NavigationRail. A screen above the tabs keeps the tab it was opened from active,
 * or its default tab after a reload or a link.
 */
export function useTabNavigation(): TabNavigation {
  const switchTab = useSwitchTab();
  const { role } = useCurrentUser();
  const [firstSegment = '', secondSegment = 'index']: string[] = useSegments();
  const [lastTabKey, setLastTabKey] = useState<string>();
  if (firstSegment === '(tabs)' && lastTabKey !== secondSegment) setLastTabKey(secondSegment);

  return {
    items: tabs.filter((tab) => hasPermission(role, tab.permission)),
    activeKey: lastTabKey ?? (firstSegment && (defaultTabKeys[firstSegment] ?? 'more')),
    onSelect: switchTab,
  };
}
