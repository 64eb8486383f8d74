import { compact, kebabCase } from 'es-toolkit';

import { hasPermission, type Permission, type Role } from '@/domain/auth/permissions';
import { canRestockOrder } from '@/domain/dispatch/scanCheck';
import type { IncidentContent } from '@/domain/incidents/schemas';

interface IncidentLink {
  label: string;
  path: string;
  permission: Permission;
}

/** Returns the path of the record that the incident is about, if `role` may open it. */
export function getRecordPath(content: IncidentContent, role: Role): string | null {
  if ('productId' in content) return `/product/${content.productId}?locationId=${content.locationId}`;
  if ('connectionId' in content)
    return hasPermission(role, 'company.manage') ? `/connection/${content.connectionId}` : null;
  if ('subject' in content) return `/${kebabCase(content.subject.entityType)}/${content.subject.id}`;
  return 'stopId' in content && hasPermission(role, 'routes.plan')
    ? `/stop/${content.stopId}`
    : `/order/${content.orderId}`;
}

function createRestockLink(orderId: string): IncidentLink {
  return { label: 'Restock', path: `/restock/${orderId}`, permission: 'warehouse.operate' };
}

/** The screens on which the incident's cause can be removed, the likeliest first. */
export function getResolutionLinks(content: IncidentContent): IncidentLink[] {
  switch (content.type) {
    case 'failed_delivery':
      return compact<IncidentLink | false>([
        content.failReason === 'wrong_address' && {
          label: 'Correct address',
          path: `/order/${content.orderId}/edit?section=delivery`,
          permission: 'orders.manage',
        },
        { label: 'Plan again', path: `/planner?orderId=${content.orderId}`, permission: 'routes.plan' },
        createRestockLink(content.orderId),
      ]);
    case 'negative_stock':
    case 'recount_required':
      return [
        {
          label: 'Count stock',
          path: `/stock/count?productId=${content.productId}&locationId=${content.locationId}`,
          permission: 'warehouse.operate',
        },
      ];
    case 'short_pick':
      return [
        ...content.lines.map(({ productId, productName }): IncidentLink => ({
          label: content.lines.length > 1 ? `Count ${productName}` : 'Count stock',
          path: `/stock/count?productId=${productId}&locationId=${content.locationId}`,
          permission: 'warehouse.operate',
        })),
        { label: 'Edit order', path: `/order/${content.orderId}/edit`, permission: 'orders.manage' },
      ];
    case 'source_cancelled':
      return compact<IncidentLink | false>([
        canRestockOrder(content.orderStatus) && createRestockLink(content.orderId),
        content.orderStatus === 'delivered' && {
          label: 'Start a return',
          path: `/return/new?orderId=${content.orderId}`,
          permission: 'warehouse.operate',
        },
      ]);
    case 'import_failed':
      return [
        {
          label: 'Check connection',
          path: `/connection/${content.connectionId}`,
          permission: 'company.manage',
        },
      ];
    case 'flagged_checkin':
    case 'rejected_command':
      return [];
  }
}
