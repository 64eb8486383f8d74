import { z } from 'zod';

import { idParamsSchema } from '@/domain/common/schemas';
import { checkInSchema, failStopSchema, signStopSchema } from '@/domain/deliveries/requests';
import { packagingEventsDataSchema } from '@/domain/dispatch/problems';
import { confirmDispatchSchema } from '@/domain/dispatch/schemas';
import { SHIPPED_STATUSES } from '@/domain/orders/transitions';
import { receiveTransferSchema } from '@/domain/inventory/transferSchemas';
import { createReceiptSchema } from '@/domain/purchasing/requests';
import { checkInReturnSchema } from '@/domain/returns/schemas';
import { addCountsSchema, correctCountSchema, lineParamsSchema } from '@/domain/stocktakes/requests';

import type { RejectedCommand } from './schemas';

const storedRequestSchema = z.discriminatedUnion('endpointName', [
  z.object({ endpointName: z.literal('confirmDispatch'), body: confirmDispatchSchema }),
  z.object({ endpointName: z.literal('createReceipt'), body: createReceiptSchema }),
  z.object({
    endpointName: z.literal('receiveTransfer'),
    params: idParamsSchema,
    body: receiveTransferSchema,
  }),
  z.object({ endpointName: z.literal('checkInReturn'), params: idParamsSchema, body: checkInReturnSchema }),
  z.object({ endpointName: z.literal('addStocktakeCounts'), params: idParamsSchema, body: addCountsSchema }),
  z.object({
    endpointName: z.literal('correctStocktakeCount'),
    params: lineParamsSchema,
    body: correctCountSchema,
  }),
  z.object({ endpointName: z.literal('checkInStop'), params: idParamsSchema, body: checkInSchema }),
  z.object({ endpointName: z.literal('signStop'), params: idParamsSchema, body: signStopSchema }),
  z.object({ endpointName: z.literal('failStop'), params: idParamsSchema, body: failStopSchema }),
]);
export type StoredRequest = z.infer<typeof storedRequestSchema>;

/** Order and stop statuses, in a problem's `data`, that a manager cannot overrule. */
const FINAL_STATUSES: unknown[] = [...SHIPPED_STATUSES, 'cancelled'];
const FINAL_EVENT_TYPES = ['cancel', 'dispatch', 'restock'];

export function parseStoredRequest({ endpointName, input }: RejectedCommand): StoredRequest {
  return storedRequestSchema.parse({ endpointName, ...input });
}

/** False when the rejection itself shows that the work is already recorded, or was cancelled. */
export function canApplyCommand({ problem: { data }, subject, input }: RejectedCommand): boolean {
  if (subject.entityType === 'return') return data?.status === 'cancelled';
  if (subject.entityType === 'stocktake')
    return data?.status === 'posted' && correctCountSchema.safeParse(input.body).data?.qty !== null;
  if (subject.entityType !== 'order') return true;
  const events = packagingEventsDataSchema.safeParse(data).data?.packagingEvents ?? [];
  return (
    !FINAL_STATUSES.includes(data?.status) && !events.some(({ type }) => FINAL_EVENT_TYPES.includes(type))
  );
}
