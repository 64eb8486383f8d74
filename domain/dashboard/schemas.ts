import { z } from 'zod';

import { orderStatusSchema } from '@/domain/orders/transitions';

export const orderFigureSchema = z.enum([
  'inTransit',
  'pendingLabel',
  'toReview',
  'toConfirm',
  'backordered',
  'toPack',
  'toLabel',
  'toDispatch',
]);
export type OrderFigure = z.infer<typeof orderFigureSchema>;

const weatherConditionSchema = z.enum([
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'freezing_rain',
  'showers',
  'snow',
  'thunderstorm',
]);
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

const weatherSchema = z.object({
  tempC: z.number(),
  condition: weatherConditionSchema,
  locationName: z.string(),
  updatedAt: z.string(),
});
export type Weather = z.infer<typeof weatherSchema>;

/** A count is null for a role that may not read its list. */
export const dashboardSchema = z.object({
  /** Today in the company's time zone. */
  date: z.string(),
  /** The location that the order and stock counts cover; null for all. */
  locationId: z.string().nullable(),
  todayOrderCounts: z.record(orderStatusSchema, z.int()).nullable(),
  /** Counts orders of any date. */
  orderCounts: z.record(orderFigureSchema, z.int()).nullable(),
  lowStockCount: z.int().nullable(),
  openIncidentCount: z.int().nullable(),
  /** The last reading at the user's home location. */
  weather: weatherSchema.nullable(),
  /** Null without a next route, or with too few measured drives. */
  trafficDelayMin: z.int().nullable(),
  trafficUpdatedAt: z.string().nullable(),
  nextRouteId: z.string().nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
