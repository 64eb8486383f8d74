import { z } from 'zod';

import { versionSchema } from '@/domain/common/schemas';
import { canEditOrderField, isOrderOpen } from '@/domain/orders/editRules';
import type { Order } from '@/domain/orders/schemas';
import { PACKED_STATUSES } from '@/domain/orders/transitions';

/** The order fields that follow the source. */
export const sourceFieldSchema = z.enum([
  'lines',
  'shipName',
  'shipPhone',
  'shipAddress',
  'fulfillmentMethod',
  'amountDue',
  'note',
]);
export type SourceField = z.infer<typeof sourceFieldSchema>;

/**
 * `reopened`: the source cancelled the imported order and then restored it. `closed_earlier`: a file imported
 * an order that an earlier file listed as shipped or cancelled. The last four are its new state at the source.
 */
const reviewReasonSchema = z.enum([
  'edited',
  'reopened',
  'closed_earlier',
  'unpaid',
  'shipped',
  'fulfilled_by_marketplace',
  'nothing_to_ship',
]);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

export const editBlockerSchema = z.enum(['split', 'packed', 'dispatched', 'unmapped']);
export type EditBlocker = z.infer<typeof editBlockerSchema>;

const sourceChangeSchema = z.object({
  connectionName: z.string(),
  reason: reviewReasonSchema,
  /** The source's values before and after its edit. `lines` has one row of text per line. */
  differences: z.array(
    z.object({ field: sourceFieldSchema, before: z.string().nullable(), after: z.string().nullable() }),
  ),
  /** Why the edit cannot be applied now. */
  blocker: editBlockerSchema.nullable(),
});
export type SourceChange = z.infer<typeof sourceChangeSchema>;

export const orderReviewSchema = z.object({ change: sourceChangeSchema.nullable(), version: z.int() });
export type OrderReview = z.infer<typeof orderReviewSchema>;

/** `version` is the review's, so that a change which the user has not seen is never settled. */
export const settleReviewSchema = z.object({ action: z.enum(['apply', 'dismiss']), version: versionSchema });
export type SettleReview = z.infer<typeof settleReviewSchema>;

type OrderPart = Pick<Order, 'number' | 'status' | 'fulfillmentMethod' | 'connectionId'>;

/** `parts` holds the imported order and every order that was split from it. */
export function getEditBlocker(
  parts: readonly OrderPart[],
  fields: readonly SourceField[],
  hasUnmappedLine: boolean,
): EditBlocker | null {
  if (parts.length > 1 && (fields.includes('lines') || fields.includes('amountDue'))) return 'split';
  const readOnlyPart = parts
    .filter(isOrderOpen)
    .find((part) => fields.some((field) => !canEditOrderField(part, field)));
  if (readOnlyPart) return PACKED_STATUSES.includes(readOnlyPart.status) ? 'packed' : 'dispatched';
  return hasUnmappedLine && parts.some((part) => part.status !== 'new') ? 'unmapped' : null;
}
