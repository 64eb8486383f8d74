import { z } from 'zod';

import { booleanParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { problemSchema } from '@/domain/api/problems';
import { reasonSchema } from '@/domain/common/schemas';
import { checkInFlagSchema, failReasonSchema } from '@/domain/deliveries/schemas';
import { orderStatusSchema } from '@/domain/orders/transitions';

const stockSubject = {
  productId: z.string(),
  productName: z.string(),
  locationId: z.string(),
  locationName: z.string(),
};
const orderSubject = { orderId: z.string(), orderNumber: z.string() };
const stopSubject = { ...orderSubject, stopId: z.string(), routeId: z.string() };

/** A queued command that the state of its record rejected, stored so that a manager can apply it. */
const rejectedCommandSchema = z.object({
  type: z.literal('rejected_command'),
  userId: z.string(),
  userName: z.string(),
  idempotencyKey: z.string(),
  requestHash: z.string(),
  endpointName: z.string(),
  /** The validated `params` and `body`. */
  input: z.record(z.string(), z.unknown()),
  occurredAt: z.string(),
  problem: problemSchema,
  /** The record that the command is about. */
  subject: z.object({
    entityType: z.enum(['order', 'purchase_order', 'return', 'stocktake', 'transfer']),
    id: z.string(),
    number: z.string(),
  }),
});
export type RejectedCommand = z.infer<typeof rejectedCommandSchema>;

/** What happened, with the ids of the records that the resolving action needs. */
const incidentContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('flagged_checkin'),
    ...stopSubject,
    flag: checkInFlagSchema,
    distanceM: z.int().nullable(),
    note: z.string().nullable(),
  }),
  z.object({ type: z.literal('failed_delivery'), ...stopSubject, failReason: failReasonSchema }),
  rejectedCommandSchema,
  z.object({ type: z.literal('negative_stock'), ...stockSubject, onHand: z.int() }),
  z.object({
    type: z.literal('recount_required'),
    ...stockSubject,
    cause: z.literal('short_pick').optional(),
  }),
  z.object({
    type: z.literal('short_pick'),
    ...orderSubject,
    pickListId: z.string(),
    pickListNumber: z.string(),
    locationId: z.string(),
    /** False when none of the order's units can be picked. */
    canSplit: z.boolean(),
    lines: z.array(
      z.object({
        productId: z.string(),
        productName: z.string(),
        binCode: z.string().nullable(),
        qty: z.int(),
        qtyPicked: z.int(),
      }),
    ),
  }),
  z.object({ type: z.literal('source_cancelled'), ...orderSubject, orderStatus: orderStatusSchema }),
  z.object({
    type: z.literal('import_failed'),
    connectionId: z.string(),
    connectionName: z.string(),
    problem: problemSchema.omit({ status: true }),
  }),
]);
export type IncidentContent = z.infer<typeof incidentContentSchema>;
export type IncidentType = IncidentContent['type'];

export const incidentTypeSchema = z.enum(incidentContentSchema.options.map(({ shape }) => shape.type.value));

export const incidentSchema = z.object({
  id: z.string(),
  type: incidentTypeSchema,
  content: incidentContentSchema,
  createdAt: z.string(),
  closedAt: z.string().nullable(),
  closedByName: z.string().nullable(),
  /** Null when the incident closed because its cause was removed. */
  closingNote: z.string().nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentListQuerySchema = listQuerySchema.extend({
  isClosed: booleanParamSchema.optional(),
  type: incidentTypeSchema.optional(),
});
export type IncidentListQuery = z.infer<typeof incidentListQuerySchema>;

export const closeIncidentSchema = z.object({ note: reasonSchema });
