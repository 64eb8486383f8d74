import { boolean, index, jsonb, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';

import type { DayPlan, DayPlanSettings, UnassignedOrder } from '@/domain/planning/dayPlan';
import { defineIdColumn, defineNowColumn, defineReferenceColumn } from '@/server/db/columns';
import { users } from '@/server/modules/users/tables';

export const dayPlans = pgTable(
  'day_plans',
  {
    id: defineIdColumn(),
    status: text().$type<DayPlan['status']>().notNull().default('running'),
    progress: real().notNull().default(0),
    settings: jsonb().$type<DayPlanSettings>().notNull(),
    orderIds: uuid().array().notNull(),
    routeIds: uuid().array().notNull().default([]),
    unassigned: jsonb().$type<UnassignedOrder[]>().notNull().default([]),
    isEstimate: boolean().notNull().default(true),
    heartbeatAt: defineNowColumn(),
    createdBy: defineReferenceColumn(() => users.id),
    createdAt: defineNowColumn(),
  },
  (table) => [index().on(table.createdBy, table.createdAt)],
);
