import { hasPermission, type Permission } from '@/domain/auth/permissions';
import { useCurrentUser } from '@/hooks/useSession';

export interface Destination {
  label: string;
  binding: string;
  href: string;
  permission: Permission;
  isTab?: boolean;
}

const destinations: Destination[] = [
  { label: 'Dashboard', binding: 'G D', href: '/', permission: 'account.use', isTab: true },
  { label: 'Orders', binding: 'G O', href: '/orders', permission: 'orders.read', isTab: true },
  { label: 'Warehouse', binding: 'G W', href: '/warehouse', permission: 'warehouse.operate', isTab: true },
  { label: 'Deliveries', binding: 'G R', href: '/deliveries', permission: 'routes.work', isTab: true },
  { label: 'Inventory', binding: 'G I', href: '/inventory', permission: 'inventory.read' },
  { label: 'Customers', binding: 'G C', href: '/customers', permission: 'customers.manage' },
  { label: 'Purchasing', binding: 'G P', href: '/purchasing', permission: 'purchasing.manage' },
  { label: 'More', binding: 'G M', href: '/more', permission: 'account.use', isTab: true },
];

/** The screens that have a shortcut and that the user's role may open. */
export function useDestinations(): Destination[] {
  const { role } = useCurrentUser();
  return destinations.filter(({ permission }) => hasPermission(role, permission));
}
