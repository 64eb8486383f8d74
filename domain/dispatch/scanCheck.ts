import { difference, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Violation } from '@/domain/api/problems';
import { getScanCandidates, isTrackingNoMatch } from '@/domain/barcodes/candidates';
import { normalizeCode } from '@/domain/barcodes/normalize';
import { getOwnCodeType } from '@/domain/barcodes/ownCodes';
import type { Order } from '@/domain/orders/schemas';
import { createInvalidTransition, validateTransition, type OrderStatus } from '@/domain/orders/transitions';

/** Box marks and a label: those that an order has, or those of them that were scanned. */
export const packagingSchema = z.object({ boxMarks: z.array(z.string()), trackingNo: z.string().nullable() });
export type Packaging = z.infer<typeof packagingSchema>;

interface PackedOrder extends Packaging {
  number: string;
  status: OrderStatus;
}

type PackagingScan =
  | { part: 'box' | 'label'; outcome: 'mismatch' }
  | { part: 'box'; outcome: 'match' | 'duplicate'; boxNumber: number; scanned: Packaging }
  | { part: 'label'; outcome: 'match' | 'duplicate'; scanned: Packaging };

export function getPackaging({ boxes, shipment }: Order): Packaging {
  return { boxMarks: boxes.map((box) => box.mark), trackingNo: shipment?.trackingNo ?? null };
}

/** Checks one scanned `text` against `expected`, and returns `scanned` with it included. */
export function evaluatePackagingScan(expected: Packaging, scanned: Packaging, text: string): PackagingScan {
  const mark = normalizeCode(text);
  const boxNumber = expected.boxMarks.indexOf(mark) + 1;
  if (boxNumber > 0) {
    const outcome = scanned.boxMarks.includes(mark) ? 'duplicate' : 'match';
    return {
      part: 'box',
      outcome,
      boxNumber,
      scanned: { ...scanned, boxMarks: uniq([...scanned.boxMarks, mark]) },
    };
  }
  const { trackingNo } = expected;
  if (trackingNo !== null && isTrackingNoMatch(text, trackingNo)) {
    const outcome = scanned.trackingNo === trackingNo ? 'duplicate' : 'match';
    return { part: 'label', outcome, scanned: { ...scanned, trackingNo } };
  }
  return { part: getOwnCodeType(text) === 'label' ? 'label' : 'box', outcome: 'mismatch' };
}

/** Returns the order that has `text` as a box mark or as its label. */
export function findOrderByPackaging<Item extends Packaging>(
  orders: readonly Item[],
  text: string,
): Item | undefined {
  const { exactCode, trackingNos } = getScanCandidates({ text });
  return orders.find(
    ({ boxMarks, trackingNo }) =>
      boxMarks.includes(exactCode) || (trackingNo !== null && trackingNos.includes(trackingNo)),
  );
}

/** Drops the scans of boxes and labels that `expected` no longer has. */
export function getValidScans(expected: Packaging, scanned: Packaging): Packaging {
  return {
    boxMarks: expected.boxMarks.filter((mark) => scanned.boxMarks.includes(mark)),
    trackingNo: scanned.trackingNo === expected.trackingNo ? scanned.trackingNo : null,
  };
}

function validateBoxMarks(order: PackedOrder, scannedTexts: readonly string[]): Violation | null {
  const scannedMarks = uniq(scannedTexts.map(normalizeCode));
  const missingMarks = difference(order.boxMarks, scannedMarks);
  const unexpectedMarks = difference(scannedMarks, order.boxMarks);
  if (missingMarks.length === 0 && unexpectedMarks.length === 0) return null;
  return {
    code: 'box_mismatch',
    detail: `boxMarks differ from the boxes of order ${order.number}: missing [${missingMarks.join(', ')}], unexpected [${unexpectedMarks.join(', ')}]`,
    data: { missingMarks, unexpectedMarks },
  };
}

function validateLabel(order: PackedOrder, scannedText: string | null): Violation | null {
  if (scannedText !== null && order.trackingNo !== null && isTrackingNoMatch(scannedText, order.trackingNo))
    return null;
  return {
    code: 'label_mismatch',
    detail: `trackingNo ${scannedText} is not the label of order ${order.number}`,
  };
}

export function validateDispatch(order: PackedOrder, scanned: Packaging): Violation | null {
  return (
    validateTransition(order, 'dispatch') ??
    validateBoxMarks(order, scanned.boxMarks) ??
    validateLabel(order, scanned.trackingNo)
  );
}

/** An order that is out for delivery qualifies, because removing its stop makes it dispatched again. */
export function canRestockOrder(status: OrderStatus): boolean {
  return status === 'dispatched' || status === 'out_for_delivery';
}

export function validateRestockStatus(order: { number: string; status: OrderStatus }): Violation | null {
  return canRestockOrder(order.status) ? null : createInvalidTransition(order, 'restock');
}

export function validateRestock(order: PackedOrder, boxMarks: readonly string[]): Violation | null {
  return validateRestockStatus(order) ?? validateBoxMarks(order, boxMarks);
}
