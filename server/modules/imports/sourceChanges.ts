import type { ReviewReason } from '@/domain/imports/review';
import type { ShippableSourceOrder, SkippedSourceOrder } from '@/domain/imports/sourceOrder';
import type { OrderResult } from '@/domain/imports/summary';
import { isBeforePacking, isOrderOpen } from '@/domain/orders/editRules';
import { isTransitionAllowed } from '@/domain/orders/transitions';
import { getOnlyRow } from '@/server/db/statements';
import type { Transaction } from '@/server/db/transaction';
import type { RoutedOrder } from '@/server/modules/deliveries/locks';
import { openIncident } from '@/server/modules/incidents/service';
import { lockStockLevels } from '@/server/modules/inventory/stockLevels';
import { getStockLines, recordOrderEvent } from '@/server/modules/orders/lockedOrders';
import { cancelLockedOrder } from '@/server/workflows/cancelOrder';

import { matchSourceOrder } from './connectionQueries';
import { getSourceContent, getStateHash } from './sourceContent';
import { applySourceEdit, clearSourceReview, lockOrderParts, planSourceEdit } from './sourceEdits';
import {
  getStateColumns,
  getUnchangedResult,
  type IdentifiedSourceOrder,
  type SourceRead,
} from './sourceState';
import { sourceOrders, type SourceOrderRow } from './tables';

const MAX_EARLIER_STATE_COUNT = 20;

interface ChangeSubject extends SourceRead {
  stored: SourceOrderRow;
  parts: RoutedOrder[];
}

interface ChangeEffect {
  columns: Partial<Pick<SourceOrderRow, 'content' | 'pendingContent' | 'reviewReason' | 'skipReason'>>;
  /** Undefined when no order changed. */
  result?: OrderResult;
}

const NO_REVIEW = { pendingContent: null, reviewReason: null };

async function requestReview(
  tx: Transaction,
  parts: readonly RoutedOrder[],
  reviewReason: ReviewReason,
): Promise<ChangeEffect> {
  for (const part of parts) {
    await recordOrderEvent(tx, part, 'change_at_source', {
      changes: { needsReview: true },
      note: 'Waiting for review.',
    });
  }
  return { columns: { reviewReason }, result: { outcome: 'updated', needsReview: true } };
}

async function applyCancellation(
  tx: Transaction,
  { connection, parts }: ChangeSubject,
): Promise<ChangeEffect> {
  const activeParts = parts.filter(({ status }) => status !== 'cancelled' && status !== 'returned');
  await lockStockLevels(tx, activeParts.flatMap(getStockLines));
  for (const part of activeParts) {
    if (!isBeforePacking(part)) {
      await openIncident(tx, part.id, {
        type: 'source_cancelled',
        orderId: part.id,
        orderNumber: part.number,
        orderStatus: part.status,
      });
    }
    if (isTransitionAllowed(part.status, 'cancel'))
      await cancelLockedOrder(tx, part, `Cancelled in ${connection.name}.`);
  }
  await clearSourceReview(tx, parts);
  return { columns: NO_REVIEW, result: activeParts.length > 0 ? { outcome: 'cancelled' } : undefined };
}

async function applySkip(
  tx: Transaction,
  subject: ChangeSubject,
  { skipReason }: SkippedSourceOrder,
): Promise<ChangeEffect> {
  if (skipReason === subject.stored.skipReason) return { columns: {} };
  if (skipReason === 'cancelled') return applyCancellation(tx, subject);
  // Buying a label at a marketplace marks a packed order as shipped there, which needs no review.
  const affectedParts = subject.parts.filter((part) =>
    skipReason === 'shipped' ? isBeforePacking(part) : isTransitionAllowed(part.status, 'cancel'),
  );
  return affectedParts.length > 0 ? requestReview(tx, affectedParts, skipReason) : { columns: {} };
}

async function applyContent(
  tx: Transaction,
  subject: ChangeSubject,
  order: ShippableSourceOrder,
): Promise<ChangeEffect> {
  const { connection, isUpload, stored, parts } = subject;
  if (stored.skipReason === 'cancelled' && parts.some((part) => part.status === 'cancelled')) {
    return requestReview(
      tx,
      parts.filter((part) => part.status === 'cancelled'),
      'reopened',
    );
  }
  const content = getSourceContent(order);
  const previousContent = stored.content ?? content;
  const edit = await planSourceEdit(tx.db, connection, parts, previousContent, content);
  const openParts = parts.filter(isOrderOpen);
  // An outdated export, or the export of another shop that uses the same order numbers.
  const isUnreliableFile =
    isUpload &&
    (stored.earlierStateHashes.includes(getStateHash(order)) ||
      content.customerName !== previousContent.customerName);
  const canApply = !isUnreliableFile && !edit.blocker && openParts.every((part) => part.status === 'new');

  if (edit.fields.length > 0 && !canApply) {
    const { columns, result } = await requestReview(tx, openParts, 'edited');
    return { columns: { ...columns, pendingContent: content }, result };
  }
  await applySourceEdit(tx, parts, edit);
  await clearSourceReview(tx, parts);
  const needsReview = parts.some((part) => part.needsReview);
  return {
    columns: { ...NO_REVIEW, content },
    result: edit.fields.length > 0 ? { outcome: 'updated', needsReview } : undefined,
  };
}

/** Applies the new state of an order that was imported earlier. Requires `lockImports`. */
export async function applySourceChange(
  tx: Transaction,
  read: SourceRead,
  order: IdentifiedSourceOrder,
): Promise<OrderResult> {
  const condition = matchSourceOrder(read.connection.id, order.sourceId);
  const stored = getOnlyRow(await tx.db.select().from(sourceOrders).where(condition));
  const state = getStateColumns(order, read.readAt);
  const unchangedResult = getUnchangedResult(read.connection, order);
  if (!stored.orderId || stored.stateHash === state.stateHash || stored.updatedAt > read.readAt)
    return unchangedResult;

  const subject = { ...read, stored, parts: await lockOrderParts(tx, stored.orderId) };
  let effect: ChangeEffect = { columns: { skipReason: stored.skipReason } };
  if (order.outcome === 'ship') effect = await applyContent(tx, subject, order);
  if (order.outcome === 'skip') effect = await applySkip(tx, subject, order);

  const earlierStateHashes = [...stored.earlierStateHashes, stored.stateHash].slice(-MAX_EARLIER_STATE_COUNT);
  await tx.db
    .update(sourceOrders)
    .set({ ...state, earlierStateHashes, ...effect.columns })
    .where(condition);
  // A stop shows whether its order is cancelled at the source.
  for (const { openStop } of subject.parts) {
    if (openStop) tx.recordChange('route', openStop.route.id);
  }
  return effect.result ?? unchangedResult;
}
