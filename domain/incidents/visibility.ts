import { hasPermission, type Permission, type Role } from '@/domain/auth/permissions';

import { incidentTypeSchema, type IncidentType } from './schemas';

/** A user sees the incidents that they can act on. */
const permissionsByIncidentType: Record<IncidentType, Permission> = {
  flagged_checkin: 'routes.plan',
  failed_delivery: 'orders.manage',
  rejected_command: 'commands.apply',
  negative_stock: 'warehouse.operate',
  recount_required: 'warehouse.operate',
  short_pick: 'orders.manage',
  source_cancelled: 'orders.manage',
  import_failed: 'orders.manage',
};

export function canReadIncident(role: Role, type: IncidentType): boolean {
  return hasPermission(role, 'incidents.manage') && hasPermission(role, permissionsByIncidentType[type]);
}

export function getReadableIncidentTypes(role: Role): IncidentType[] {
  return incidentTypeSchema.options.filter((type) => canReadIncident(role, type));
}
