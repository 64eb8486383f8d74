import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

import { IncidentBadge } from '@/components/incidents';
import { UnreadBadge } from '@/components/notifications';
import { SyncStatusChip } from '@/components/shell';
import type { IconName } from '@/constants';
import type { Permission } from '@/domain/auth/permissions';

interface MenuEntry {
  title: string;
  icon: IconName;
  href: Href;
  permission: Permission;
  /** A live status, shown at the end of the row. */
  Status?: ComponentType;
}

/** The entries of More. A section shows only when the user's role may open one of its entries. */
export const menuSections: { title: string; entries: MenuEntry[] }[] = [
  {
    title: 'Stock',
    entries: [
      { title: 'Inventory', icon: 'inventory-2', href: '/inventory', permission: 'inventory.read' },
      { title: 'Purchasing', icon: 'shopping-cart', href: '/purchasing', permission: 'purchasing.manage' },
      { title: 'Counter sale', icon: 'point-of-sale', href: '/stock/sale', permission: 'inventory.sell' },
      { title: 'Transfers', icon: 'swap-horiz', href: '/transfers', permission: 'warehouse.operate' },
      { title: 'Stocktakes', icon: 'checklist', href: '/stocktakes', permission: 'warehouse.operate' },
      { title: 'Bins', icon: 'shelves', href: '/bins', permission: 'warehouse.operate' },
    ],
  },
  {
    title: 'Work',
    entries: [
      {
        title: 'Needs attention',
        icon: 'flag',
        href: '/attention',
        permission: 'incidents.manage',
        Status: IncidentBadge,
      },
      { title: 'Customers', icon: 'people', href: '/customers', permission: 'customers.manage' },
      { title: 'Returns', icon: 'assignment-return', href: '/returns', permission: 'warehouse.operate' },
      { title: 'Import a spreadsheet', icon: 'upload-file', href: '/import', permission: 'products.manage' },
      { title: 'Map SKUs', icon: 'link', href: '/sku-mapping', permission: 'orders.manage' },
    ],
  },
  {
    title: 'Company',
    entries: [
      { title: 'Reports', icon: 'bar-chart', href: '/reports', permission: 'reports.read' },
      { title: 'Administration', icon: 'admin-panel-settings', href: '/admin', permission: 'company.manage' },
      { title: 'Connections', icon: 'cable', href: '/connections', permission: 'company.manage' },
    ],
  },
  {
    title: 'App',
    entries: [
      {
        title: 'Notifications',
        icon: 'notifications',
        href: '/notifications',
        permission: 'account.use',
        Status: UnreadBadge,
      },
      { title: 'Settings', icon: 'settings', href: '/settings', permission: 'account.use' },
      { title: 'Password and security', icon: 'lock', href: '/account', permission: 'account.use' },
      {
        title: 'Sync problems',
        icon: 'sync',
        href: '/sync-problems',
        permission: 'account.use',
        Status: SyncStatusChip,
      },
    ],
  },
];
