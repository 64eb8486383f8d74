import { z } from 'zod';

export const roleSchema = z.enum(['warehouse', 'driver', 'office', 'manager']);
export type Role = z.infer<typeof roleSchema>;

/** The roles that hold each permission. Tabs, buttons and the server all read this table. */
const rolesByPermission = {
  /** The user's own profile, dashboard, to-dos, notifications and settings. */
  'account.use': ['warehouse', 'driver', 'office', 'manager'],
  'orders.read': ['warehouse', 'office', 'manager'],
  /** Create, edit, import, confirm and cancel an order; mark it delivered. */
  'orders.manage': ['office', 'manager'],
  /** Pack, unpack and split an order; request or attach a label. */
  'orders.pack': ['warehouse', 'office', 'manager'],
  /** Pick, dispatch, receive, count, transfer, restock and process returns; link a barcode; set a bin. */
  'warehouse.operate': ['warehouse', 'manager'],
  /** Record a lost parcel, which writes its goods off with no scan. */
  'parcels.write_off': ['manager'],
  'inventory.read': ['warehouse', 'office', 'manager'],
  /** Post a counter sale. */
  'inventory.sell': ['warehouse', 'office', 'manager'],
  'products.manage': ['office', 'manager'],
  'customers.manage': ['office', 'manager'],
  'purchasing.read': ['warehouse', 'office', 'manager'],
  'purchasing.manage': ['office', 'manager'],
  /** Read and work a route. Without `routes.plan`, only the user's own published routes. */
  'routes.work': ['driver', 'manager'],
  'routes.plan': ['manager'],
  'incidents.manage': ['office', 'manager'],
  /** Apply another user's rejected command. */
  'commands.apply': ['manager'],
  /** Read and export the reports, which include costs and each driver's results. */
  'reports.read': ['manager'],
  /** Manage users, locations, carriers, connections and company settings. */
  'company.manage': ['manager'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof rolesByPermission;

export function getRolesWithPermission(permission: Permission): Role[] {
  return rolesByPermission[permission];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return getRolesWithPermission(permission).includes(role);
}
