import { z } from 'zod';

import { createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, createRequiredTextSchema, idSchema, reasonSchema } from '@/domain/common/schemas';
import { filledBoxesSchema, orderSchema } from '@/domain/orders/schemas';
import { labelFormatSchema } from '@/domain/printing/schemas';

const MAX_SCAN_COUNT = 500;

const scannedCodeSchema = createRequiredTextSchema(200);
const boxMarksSchema = z.array(scannedCodeSchema).max(MAX_SCAN_COUNT);

/** What a device needs to check an order's boxes and label without a connection. */
export const dispatchOrderSchema = orderSchema
  .pick({
    id: true,
    number: true,
    sourceNumber: true,
    customerName: true,
    status: true,
    needsReview: true,
    fulfillmentMethod: true,
    fulfillmentLocationId: true,
    dueDate: true,
    note: true,
    createdAt: true,
  })
  .extend({
    lines: z.array(
      orderSchema.shape.lines.element
        .pick({ productId: true, qty: true, qtyReserved: true })
        .extend({ name: z.string().default('') }),
    ),
    /** In box order, without voided boxes. */
    boxMarks: z.array(z.string()),
    boxes: filledBoxesSchema,
    trackingNo: z.string().nullable(),
    carrierName: z.string().nullable(),
    /** The driver of the route on which the order has an open stop. */
    driverName: z.string().nullable(),
    dispatchedByName: z.string().nullable(),
    dispatchedAt: z.string().nullable(),
  });
export type DispatchOrder = z.infer<typeof dispatchOrderSchema>;

export const readyOrderListQuerySchema = listQuerySchema.extend({ locationId: idSchema.optional() });
export type ReadyOrderListQuery = z.infer<typeof readyOrderListQuerySchema>;

export const confirmDispatchSchema = commandSchema.extend({
  orderId: idSchema,
  boxMarks: boxMarksSchema,
  trackingNo: scannedCodeSchema,
});
export type ConfirmDispatch = z.infer<typeof confirmDispatchSchema>;

export const restockOrderSchema = z.object({ boxMarks: boxMarksSchema });

export const recordLostParcelSchema = z.object({ reason: reasonSchema });

const labelPartSchema = z.enum(['shipping_label', 'box_marks']);
export type LabelPart = z.infer<typeof labelPartSchema>;

export const labelsQuerySchema = z.object({
  orderIds: createListParamSchema(idSchema),
  parts: createListParamSchema<LabelPart>(labelPartSchema).default(labelPartSchema.options),
  format: labelFormatSchema.default('pdf'),
});
export type LabelsQuery = z.infer<typeof labelsQuerySchema>;
