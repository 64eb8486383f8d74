import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { dateSchema, idSchema, qtySchema } from '@/domain/common/schemas';
import { createDistinctIdsSchema, serviceMinutesSchema, timeOfDaySchema } from '@/domain/deliveries/requests';
import { routeSummarySchema } from '@/domain/deliveries/schemas';

import { DEFAULT_SERVICE_MINUTES } from './defaults';
import { MAX_PLANNING_ORDER_COUNT } from './requests';
import type { UnplannedOrder } from './schemas';

const MAX_VEHICLE_COUNT = 100;

const vehicleSchema = z
  .object({
    driverId: idSchema,
    /** Null for no limit. */
    capacityBoxes: qtySchema.nullish(),
    startTime: timeOfDaySchema,
    /** The latest return to the location. */
    endTime: timeOfDaySchema,
  })
  .refine(({ startTime, endTime }) => startTime < endTime, {
    path: ['endTime'],
    message: 'expected a time after startTime',
    params: { code: 'end_before_start' },
  });

export const createDayPlanSchema = z.object({
  date: dateSchema,
  locationId: idSchema,
  serviceMinutes: serviceMinutesSchema.default(DEFAULT_SERVICE_MINUTES),
  /** Shares the stops between the drivers, at the cost of some extra driving. */
  isBalanced: z.boolean().optional(),
  vehicles: z
    .array(vehicleSchema)
    .min(1)
    .max(MAX_VEHICLE_COUNT)
    .refine((vehicles) => uniqBy(vehicles, (vehicle) => vehicle.driverId).length === vehicles.length, {
      message: 'expected distinct values of driverId',
      params: { code: 'duplicate_value' },
    }),
  orderIds: createDistinctIdsSchema(MAX_PLANNING_ORDER_COUNT).min(1),
});
export type CreateDayPlan = z.infer<typeof createDayPlanSchema>;

export const dayPlanSettingsSchema = createDayPlanSchema.omit({ orderIds: true });
export type DayPlanSettings = z.infer<typeof dayPlanSettingsSchema>;

const unassignedOrderSchema = z.object({
  orderId: z.string(),
  number: z.string(),
  reason: z.enum([
    'no_coordinates',
    'unreachable',
    'exceeds_capacity',
    'window_impossible',
    'outside_shift',
    'no_capacity_left',
    'no_time_left',
    'not_plannable',
  ]),
});
export type UnassignedOrder = z.infer<typeof unassignedOrderSchema>;

export const dayPlanSchema = z.object({
  id: z.string(),
  status: z.enum(['running', 'proposed', 'published', 'cancelled', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  settings: dayPlanSettingsSchema,
  orderCount: z.int(),
  /** The orders were distributed on estimated travel times. */
  isEstimate: z.boolean(),
  /** The proposed routes as they are now, without discarded ones. */
  routes: z.array(routeSummarySchema),
  unassigned: z.array(unassignedOrderSchema),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

/** An order that is not packed yet counts as one box. */
export function getPlannedBoxCount({ boxCount }: Pick<UnplannedOrder, 'boxCount'>): number {
  return Math.max(boxCount, 1);
}
