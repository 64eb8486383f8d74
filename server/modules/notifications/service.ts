import type { NotificationContent } from '@/domain/notifications/schemas';
import { insertRows } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';

import { notifications } from './tables';

/** Stores notifications in the transaction that causes them, so that each is raised exactly once. */
export async function raiseNotifications(
  tx: Transaction,
  contents: readonly NotificationContent[],
): Promise<void> {
  await insertRows(
    tx.db,
    notifications,
    contents.map((content) => ({ content })),
  );
}
