import { jsonb, pgTable } from 'drizzle-orm/pg-core';

import type { NotificationContent } from '@/domain/notifications/schemas';
import { defineIdColumn, defineNowColumn } from '@/server/db/columns';

export const notifications = pgTable('notifications', {
  id: defineIdColumn(),
  content: jsonb().$type<NotificationContent>().notNull(),
  createdAt: defineNowColumn(),
});
