import { sql } from 'drizzle-orm';

import { mergeNotifications, recipientScopes } from '@/domain/notifications/rules';
import type { NotificationContent } from '@/domain/notifications/schemas';
import { defineSqlStatement } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

const contentsByTransaction = new WeakMap<Transaction, NotificationContent[]>();

const insertForRecipients = defineSqlStatement<{ id: string }>(
  'insert_notifications',
  sql`
    with input as (
      select gen_random_uuid() as id, content->>'type' as type, *
      from json_to_recordset(${sql.placeholder('rows')})
        as fields (content jsonb, "recordCount" int, scopes jsonb, "excludedUserId" uuid)
    ), inserted as (
      insert into notifications (id, type, content, record_count) select id, type, content, "recordCount" from input
    )
    insert into user_notifications (notification_id, user_id, created_at)
    select input.id, users.id, clock_timestamp() from input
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

async function storeNotifications(tx: Transaction, contents: readonly NotificationContent[]): Promise<void> {
  const rows = mergeNotifications(contents).map(({ content, recordCount }) => ({
    content,
    recordCount,
    scopes: recipientScopes[content.type],
    excludedUserId: isKnownToActor(content) ? tx.actor?.id : null,
  }));
  const storedRows = await insertForRecipients(tx.db, { rows: JSON.stringify(rows) });
  for (const { id } of storedRows) tx.recordChange('notification', id);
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
