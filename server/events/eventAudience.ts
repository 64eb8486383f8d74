import { and, ne } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';
import type { SocketMessage } from '@/domain/api/eventSocket';
import { hasPermission, type Permission } from '@/domain/auth/permissions';
import { canReadIncident } from '@/domain/incidents/visibility';
import type { User } from '@/domain/users/schemas';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { routes } from '@/server/modules/deliveries/tables';
import { incidents } from '@/server/modules/incidents/tables';
import { getNotifications } from '@/server/modules/notifications/queries';

/** The types whose readers depend on the record, so that their events always need an `id`. */
export const RECORD_SCOPED_TYPES: EntityType[] = ['incident', 'notification', 'route', 'todo', 'user'];

/** The permission to read every record of a type. */
const readPermissions: Record<EntityType, Permission | null> = {
  carrier: 'orders.read',
  company: 'account.use',
  connection: 'orders.manage',
  // An order shows its customer and its returns.
  customer: 'orders.read',
  incident: null,
  labelled_order: 'warehouse.operate',
  location: 'account.use',
  notification: null,
  order: 'orders.read',
  pick_list: 'orders.read',
  product: 'inventory.read',
  purchase_order: 'purchasing.read',
  return: 'orders.read',
  route: 'routes.plan',
  todo: null,
  stocktake: 'inventory.read',
  transfer: 'inventory.read',
  user: 'company.manage',
  weather: 'account.use',
};

/** Loads the changed records of `entityType`, by id. */
async function loadRecords<Row extends { id: string }>(
  events: readonly ChangeEvent[],
  entityType: EntityType,
  selectRows: (ids: string[]) => Promise<Row[]>,
): Promise<Map<ChangeEvent['id'], Row>> {
  const ids = events.filter((event) => event.entityType === entityType).flatMap((event) => event.id ?? []);
  return new Map((ids.length > 0 ? await selectRows(ids) : []).map((row) => [row.id, row]));
}

/** Returns a function that builds, for any user, the messages about the `events` that the user may read. */
export async function loadMessageBuilder(
  db: Database,
  events: readonly ChangeEvent[],
): Promise<(user: User, refetchGapMs: number) => SocketMessage[]> {
  const [routesById, incidentsById, notificationsById] = await Promise.all([
    loadRecords(events, 'route', (ids) =>
      db
        .select({ id: routes.id, driverId: routes.driverId, formerDriverIds: routes.formerDriverIds })
        .from(routes)
        .where(and(matchAny(routes.id, ids), ne(routes.status, 'draft'))),
    ),
    loadRecords(events, 'incident', (ids) =>
      db
        .select({ id: incidents.id, type: incidents.type })
        .from(incidents)
        .where(matchAny(incidents.id, ids)),
    ),
    loadRecords(events, 'notification', (ids) => getNotifications(db, ids)),
  ]);
  const unreadByUserId = groupBy(
    [...notificationsById.values()].filter((row) => !row.readAt),
    (row) => row.userId,
  );

  /** A former driver's device must learn that the route is no longer theirs. */
  function isOwnRoute(user: User, id: ChangeEvent['id']): boolean {
    const route = routesById.get(id);
    return route !== undefined && (route.driverId === user.id || route.formerDriverIds.includes(user.id));
  }

  function canReadEvent(user: User, { entityType, id }: ChangeEvent): boolean {
    const permission = readPermissions[entityType];
    if (permission && hasPermission(user.role, permission)) return true;
    switch (entityType) {
      case 'todo':
      case 'user':
        return id === user.id;
      case 'notification':
        return notificationsById.get(id)?.userId === user.id;
      case 'incident': {
        const incident = incidentsById.get(id);
        return incident !== undefined && canReadIncident(user.role, incident.type);
      }
      case 'route':
        return isOwnRoute(user, id);
      default:
        return false;
    }
  }

  return (user, refetchGapMs) => {
    const messages: SocketMessage[] = [];
    const readableEvents = events.filter((event) => canReadEvent(user, event));
    const hasOwnRoute = readableEvents.some(({ id }) => isOwnRoute(user, id));
    if (readableEvents.length > 0)
      messages.push({ type: 'changes', events: readableEvents, ...(!hasOwnRoute && { refetchGapMs }) });
    const unread = unreadByUserId[user.id]?.map(({ userId, ...notification }) => notification);
    if (unread) messages.push({ type: 'notifications', notifications: unread });
    return messages;
  };
}
