import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Device, NotificationPref, RegisterDevice } from '@/domain/notifications/schemas';
import { matchFilter } from '@/server/db/conditions';
import { getOnlyRow } from '@/server/db/statements';
import type { UserTransaction } from '@/server/db/transaction';

import { matchUnread } from './queries';
import { devices, notificationPrefs, userNotifications } from './tables';

/** Locks the rows in key order, because a user's devices update the same notifications at the same time. */
function matchLockedUnread(tx: UserTransaction, condition: SQL | undefined): SQL {
  const { id } = userNotifications;
  return inArray(
    id,
    tx.db
      .select({ id })
      .from(userNotifications)
      .where(and(matchUnread(tx.actor.id), condition))
      .orderBy(id)
      .for('update'),
  );
}

/** Without `ids`, marks all of the user's notifications. */
export async function markNotificationsRead(tx: UserTransaction, ids: string[] | undefined): Promise<void> {
  const [firstRow] = await tx.db
    .update(userNotifications)
    .set({ readAt: sql`now()` })
    .where(matchLockedUnread(tx, matchFilter(userNotifications.id, ids)))
    .returning({ id: userNotifications.id });
  // One event makes the user's other devices refetch the whole list.
  if (firstRow) tx.recordChange('notification', firstRow.id);
}

export async function setNotificationPref(
  tx: UserTransaction,
  { type, enabled }: Omit<NotificationPref, 'userId'>,
): Promise<NotificationPref> {
  const rows = await tx.db
    .insert(notificationPrefs)
    .values({ userId: tx.actor.id, type, enabled })
    .onConflictDoUpdate({ target: [notificationPrefs.userId, notificationPrefs.type], set: { enabled } })
    .returning();
  tx.recordChange('user', tx.actor.id);
  return getOnlyRow(rows);
}

export async function registerDevice(
  tx: UserTransaction,
  { token, platform }: RegisterDevice,
): Promise<Device> {
  const rows = await tx.db
    .insert(devices)
    .values({ userId: tx.actor.id, token, platform })
    .onConflictDoUpdate({ target: [devices.userId, devices.token], set: { platform } })
    .returning();
  return getOnlyRow(rows);
}
