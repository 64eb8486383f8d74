import type { SeedContext } from './seedContext';

/** Every seeded record raises its notification at once, so only each user's newest of each type stays unread. */
export async function markOlderNotificationsRead({ context }: SeedContext): Promise<void> {
  await context.pool.query(`
    update user_notifications set read_at = now()
    where read_at is null and id not in (
      select distinct on (user_id, type) user_notifications.id
      from user_notifications join notifications on notifications.id = notification_id
      order by user_id, type, user_notifications.created_at desc)`);
}
