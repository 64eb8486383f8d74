import { z } from 'zod';

import { createListParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { commandSchema, idSchema, optionalNoteSchema } from '@/domain/common/schemas';

import { qtyLinesSchema, stockBalanceSchema } from './documentSchemas';
import { productReferenceSchema } from './schemas';

export const transferStatusSchema = z.enum([
  'in_transit',
  'partial',
  'received',
  'closed_short',
  'cancelled',
]);
export type TransferStatus = z.infer<typeof transferStatusSchema>;

export const transferSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  status: transferStatusSchema,
  fromLocationId: z.string(),
  fromLocationName: z.string(),
  toLocationId: z.string(),
  toLocationName: z.string(),
  note: z.string().nullable(),
  qtySent: z.int(),
  qtyReceived: z.int(),
  sentByName: z.string().nullable(),
  sentAt: z.string(),
  closedByName: z.string().nullable(),
  closedAt: z.string().nullable(),
});
export type TransferSummary = z.infer<typeof transferSummarySchema>;

/** Each line's balance is that of the receiving location. */
export const transferSchema = transferSummarySchema.extend({
  lines: z.array(
    stockBalanceSchema.extend({ product: productReferenceSchema, qtySent: z.int(), qtyReceived: z.int() }),
  ),
});
export type Transfer = z.infer<typeof transferSchema>;
export type TransferLine = Transfer['lines'][number];

export const transferListQuerySchema = listQuerySchema.extend({
  status: createListParamSchema(transferStatusSchema).optional(),
  toLocationId: idSchema.optional(),
});
export type TransferListQuery = z.infer<typeof transferListQuerySchema>;

export const sendTransferSchema = z
  .object({
    fromLocationId: idSchema,
    toLocationId: idSchema,
    note: optionalNoteSchema,
    lines: qtyLinesSchema.min(1),
  })
  .refine((transfer) => transfer.fromLocationId !== transfer.toLocationId, {
    path: ['toLocationId'],
    params: { code: 'same_location' },
  });
export type SendTransfer = z.infer<typeof sendTransferSchema>;

export const receiveTransferSchema = commandSchema
  .extend({
    /** The quantities received now, never totals. */
    lines: qtyLinesSchema,
    /** Closes the transfer and writes off the units that are still outstanding. */
    closeShort: z.boolean().optional(),
  })
  .refine((receipt) => receipt.lines.length > 0 || receipt.closeShort, {
    path: ['lines'],
    error: 'expected at least one line, or closeShort',
  });
export type ReceiveTransfer = z.infer<typeof receiveTransferSchema>;
