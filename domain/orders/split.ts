import Big from 'big.js';

import type { FieldError, Violation } from '@/domain/api/problems';
import { sumLineValues } from '@/domain/common/money';
import { sumQty } from '@/domain/common/quantities';

import { isBeforePacking } from './editRules';
import type { SplitOrder } from './requests';
import type { Order, OrderLine } from './schemas';
import { createInvalidTransition } from './transitions';

type SplitLine = Pick<OrderLine, 'id' | 'qty' | 'qtyReserved' | 'unitPrice'>;
type MovedQuantities = Readonly<SplitOrder['lines']>;

export interface OrderPart<Line> {
  lines: Line[];
  amountDue: string | null;
}

function findQuantityErrors(lines: readonly SplitLine[], moves: MovedQuantities): FieldError[] {
  const qtyByLineId = new Map(lines.map((line) => [line.id, line.qty]));
  const errors = moves.flatMap(({ lineId, qty }, index) => {
    const lineQty = qtyByLineId.get(lineId);
    qtyByLineId.delete(lineId);
    if (lineQty === undefined) {
      const detail = `line ${lineId} is repeated or is not on the order`;
      return { field: `lines.${index}.lineId`, code: 'unknown_reference', detail };
    }
    if (qty <= lineQty) return [];
    return {
      field: `lines.${index}.qty`,
      code: 'qty_exceeds_ordered',
      detail: `qty ${qty} exceeds ${lineQty}`,
    };
  });
  if (errors.length > 0) return errors;

  const movedQty = sumQty(moves);
  if (movedQty > 0 && movedQty < sumQty(lines)) return [];
  return [
    { field: 'lines', code: 'empty_order_part', detail: `moving qty ${movedQty} leaves one order empty` },
  ];
}

export function validateSplit(
  order: Pick<Order, 'number' | 'status'> & { lines: readonly SplitLine[] },
  moves: MovedQuantities,
): Violation | null {
  if (!isBeforePacking(order)) return createInvalidTransition(order, 'split');
  const errors = findQuantityErrors(order.lines, moves);
  if (errors.length === 0) return null;
  const detail = errors.map((error) => `${error.field}: ${error.detail}`).join('; ');
  return { code: 'invalid_input', detail, errors };
}

/** The kept part holds the reserved units first. `amountDue` divides by line value and keeps its sum. */
export function divideOrder<Line extends SplitLine>(
  order: OrderPart<Line>,
  moves: MovedQuantities,
): { kept: OrderPart<Line>; moved: OrderPart<Line> } {
  const movedQtyByLineId = new Map(moves.map((move) => [move.lineId, move.qty]));
  const keptLines: Line[] = [];
  const movedLines: Line[] = [];
  for (const line of order.lines) {
    const movedQty = movedQtyByLineId.get(line.id) ?? 0;
    const qty = line.qty - movedQty;
    const qtyReserved = Math.min(line.qtyReserved, qty);
    if (qty > 0) keptLines.push({ ...line, qty, qtyReserved });
    if (movedQty > 0)
      movedLines.push({ ...line, qty: movedQty, qtyReserved: line.qtyReserved - qtyReserved });
  }

  const total = Big(sumLineValues(order.lines));
  if (order.amountDue === null || total.eq(0)) {
    return {
      kept: { lines: keptLines, amountDue: order.amountDue },
      moved: { lines: movedLines, amountDue: null },
    };
  }
  const movedAmount = Big(order.amountDue).times(sumLineValues(movedLines)).div(total).toFixed(2);
  return {
    kept: { lines: keptLines, amountDue: Big(order.amountDue).minus(movedAmount).toFixed(2) },
    moved: { lines: movedLines, amountDue: movedAmount },
  };
}

/** The moves that leave only reserved units on the order. */
export function getUnreservedMoves(lines: readonly SplitLine[]): SplitOrder['lines'] {
  return lines.map((line) => ({ lineId: line.id, qty: line.qty - line.qtyReserved }));
}
