import { sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { mergeNotifications, recipientScopes } from '@/domain/notifications/rules';
import type { NotificationContent } from '@/domain/notifications/schemas';
import { insertRows } from '@/server/db/insertRows';
import { defineQueuedWrite } from '@/server/db/queuedStatements';
import type { Transaction } from '@/server/db/transaction';
import { users } from '@/server/modules/users/tables';

import { notificationPrefs, notifications, userNotifications } from './tables';

const contentsByTransaction = new WeakMap<Transaction, NotificationContent[]>();

// Each id starts with the timestamp of its notification's id, so that the rows share an index page.
const insertForRecipients = defineQueuedWrite<{ id: string }>(
  [userNotifications, users, notificationPrefs],
  sql`
    insert into user_notifications (id, notification_id, user_id, created_at)
    select overlay(gen_random_uuid()::text placing left(input.id::text, 15) from 1)::uuid,
      input.id, users.id, clock_timestamp()
    from json_to_recordset(${sql.placeholder('rows')})
      as input (id uuid, type text, content jsonb, scopes jsonb, "excludedUserId" uuid)
    join users on case scopes->>users.role::text
      when 'company' then true
      when 'location' then home_location_id is null or home_location_id = (content->>'locationId')::uuid
      when 'driver' then users.id = (content->>'driverId')::uuid
    end
    where users.active and users.id is distinct from "excludedUserId" and not exists (
      select from notification_prefs where user_id = users.id and type = input.type and not enabled)
    returning id`,
);

/** True when `content` only repeats the action of the user who caused it. */
function isKnownToActor(content: NotificationContent): boolean {
  return (
    content.type === 'new_order' || (content.type === 'pending_label' && content.labelStatus === 'pending')
  );
}

function storeNotifications(tx: Transaction, contents: readonly NotificationContent[]): void {
  const rows = mergeNotifications(contents).map((row) => ({
    ...row,
    id: createId(),
    type: row.content.type,
  }));
  insertRows(tx, notifications, rows);
  const addressedRows = rows.map((row) => ({
    ...row,
    scopes: recipientScopes[row.type],
    excludedUserId: isKnownToActor(row.content) ? tx.actor?.id : null,
  }));
  insertForRecipients(tx, { rows: JSON.stringify(addressedRows) }, (storedRows) => {
    for (const { id } of storedRows) tx.recordChange('notification', id);
  });
}

/**
 * Stores notifications in the transaction that causes them, so that each is raised exactly once. They are
 * written just before the commit, so that those of a bulk action can be merged.
 */
export function raiseNotifications(tx: Transaction, contents: readonly NotificationContent[]): Promise<void> {
  const pendingContents = contentsByTransaction.get(tx) ?? [];
  if (pendingContents.length === 0 && contents.length > 0) {
    contentsByTransaction.set(tx, pendingContents);
    tx.runBeforeCommit(() => storeNotifications(tx, pendingContents));
  }
  for (const content of contents) pendingContents.push(content);
  return Promise.resolve();
}
