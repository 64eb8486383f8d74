import { z } from 'zod';

export const dispatchProblemStatuses = {
  box_mismatch: 409,
  label_mismatch: 409,
  nothing_to_print: 409,
  no_packing_slip: 409,
  no_carrier_shipments: 409,
  too_many_pages: 422,
} as const;
export type DispatchProblemCode = keyof typeof dispatchProblemStatuses;

export const noPackingSlipDataSchema = z.object({ orderNumber: z.string() });

export const packagingEventTypeSchema = z.enum(['dispatch', 'restock', 'unpack', 'void_label', 'cancel']);

/** Part of the `data` of a rejected dispatch: the events that used or voided the scanned boxes and label. */
export const packagingEventsDataSchema = z.object({
  packagingEvents: z
    .array(
      z.object({ type: packagingEventTypeSchema, actorName: z.string().nullable(), occurredAt: z.string() }),
    )
    .min(1),
});
export type PackagingEvent = z.infer<typeof packagingEventsDataSchema>['packagingEvents'][number];
