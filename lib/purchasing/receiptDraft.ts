import { clamp, mapValues, omit, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_QTY } from '@/domain/common/schemas';
import { getOutstandingQty } from '@/domain/purchasing/purchaseOrders';
import type { ReceiptLine } from '@/domain/purchasing/requests';
import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';

const MAX_UNDO_STEP_COUNT = 50;

const additionSchema = z.object({
  type: z.enum(['scan', 'receive_all']),
  qtyByLineId: z.record(z.string(), z.int()),
});
type ReceiptAddition = z.infer<typeof additionSchema>;

/** Holds ids and numbers only, because every scan writes the whole draft to storage. */
export const receiptDraftSchema = z.object({
  /** Null stands for the purchase order's own location. */
  locationId: z.string().nullable(),
  /** Null marks typed text that is not a valid quantity. */
  qtyByLineId: z.record(z.string(), z.int().nullable()),
  /** What can be undone, oldest first. */
  additions: z.array(additionSchema),
});
export type ReceiptDraft = z.infer<typeof receiptDraftSchema>;

export const EMPTY_RECEIPT_DRAFT: ReceiptDraft = { locationId: null, qtyByLineId: {}, additions: [] };

function sumQuantities(
  { qtyByLineId }: ReceiptDraft,
  addition: ReceiptAddition,
  sign: 1 | -1,
): ReceiptDraft['qtyByLineId'] {
  return {
    ...qtyByLineId,
    ...mapValues(addition.qtyByLineId, (qty, lineId) =>
      clamp((qtyByLineId[lineId] ?? 0) + sign * qty, 0, MAX_QTY),
    ),
  };
}

function applyAddition(draft: ReceiptDraft, addition: ReceiptAddition): ReceiptDraft {
  return {
    ...draft,
    qtyByLineId: sumQuantities(draft, addition, 1),
    additions: [...draft.additions, addition].slice(-MAX_UNDO_STEP_COUNT),
  };
}

export function addScannedQty(draft: ReceiptDraft, lineId: string, qty: number): ReceiptDraft {
  return applyAddition(draft, { type: 'scan', qtyByLineId: { [lineId]: qty } });
}

/** Raises each line to its outstanding quantity. A line that is already above it keeps its count. */
export function addOutstandingQuantities(
  draft: ReceiptDraft,
  lines: readonly PurchaseOrderLine[],
): ReceiptDraft {
  const shortfalls = lines
    .map((line) => [line.id, getOutstandingQty(line) - (draft.qtyByLineId[line.id] ?? 0)] as const)
    .filter(([, qty]) => qty > 0);
  if (shortfalls.length === 0) return draft;
  return applyAddition(draft, { type: 'receive_all', qtyByLineId: Object.fromEntries(shortfalls) });
}

/** A typed quantity replaces the line's scans, so they can no longer be undone. */
export function setTypedQty(draft: ReceiptDraft, lineId: string, qty: number | null): ReceiptDraft {
  const additions = draft.additions
    .map((addition) => ({ ...addition, qtyByLineId: omit(addition.qtyByLineId, [lineId]) }))
    .filter((addition) => Object.keys(addition.qtyByLineId).length > 0);
  return { ...draft, qtyByLineId: { ...draft.qtyByLineId, [lineId]: qty }, additions };
}

export function undoAddition(draft: ReceiptDraft): ReceiptDraft {
  const addition = draft.additions.at(-1);
  if (!addition) return draft;
  return {
    ...draft,
    qtyByLineId: sumQuantities(draft, addition, -1),
    additions: draft.additions.slice(0, -1),
  };
}

export function getLastScannedLineId({ additions }: ReceiptDraft): string | undefined {
  const addition = additions.at(-1);
  return addition?.type === 'scan' ? Object.keys(addition.qtyByLineId)[0] : undefined;
}

export function findInvalidLineId({ qtyByLineId }: ReceiptDraft): string | undefined {
  return Object.keys(qtyByLineId).find((lineId) => qtyByLineId[lineId] === null);
}

export function getDraftUnitCount({ qtyByLineId }: ReceiptDraft): number {
  return sumBy(Object.values(qtyByLineId), (qty) => qty ?? 0);
}

export function getReceiptLines({ qtyByLineId }: ReceiptDraft): ReceiptLine[] {
  return Object.entries(qtyByLineId).flatMap(([poLineId, qty]) => (qty ? { poLineId, qty } : []));
}
