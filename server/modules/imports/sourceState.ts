import { describeSourceProblem } from '@/domain/imports/sourceErrors';
import type { InvalidSourceOrder, SourceOrder } from '@/domain/imports/sourceOrder';
import type { ImportError, ImportProblem, OrderResult } from '@/domain/imports/summary';
import type { FulfillmentMethod } from '@/domain/orders/schemas';

import { getStateHash } from './sourceContent';
import type { ConnectionRow, SourceOrderRow } from './tables';

/** One reading of a connection's orders. */
export interface SourceRead {
  connection: ConnectionRow;
  /** When the reading began. */
  readAt: string;
  isUpload: boolean;
}

export type IdentifiedSourceOrder = SourceOrder & { sourceId: string };

export function getFulfillmentMethod(
  connection: ConnectionRow,
  { isPickup }: { isPickup: boolean },
): FulfillmentMethod {
  return isPickup ? 'pickup' : connection.fulfillmentMethod;
}

export function createImportError(connection: ConnectionRow, problem: ImportProblem): ImportError {
  return { ...problem, connectionId: connection.id, connectionName: connection.name };
}

function getOrderProblem({ sourceNumber, problem }: InvalidSourceOrder): ImportProblem {
  const detail = `order ${sourceNumber}: ${describeSourceProblem(problem)}`;
  return { code: 'unusable_order', detail, data: { ...problem, sourceNumber } };
}

export function getStateColumns(
  order: IdentifiedSourceOrder,
  readAt: string,
): Pick<SourceOrderRow, 'sourceNumber' | 'skipReason' | 'problem' | 'stateHash' | 'updatedAt'> {
  return {
    sourceNumber: order.sourceNumber ?? order.sourceId,
    skipReason: order.outcome === 'skip' ? order.skipReason : null,
    problem: order.outcome === 'error' ? getOrderProblem(order) : null,
    stateHash: getStateHash(order),
    updatedAt: readAt,
  };
}

/** Returns the result of a source order that creates and changes no order. */
export function getUnchangedResult(connection: ConnectionRow, order: SourceOrder): OrderResult {
  if (order.outcome === 'error')
    return { outcome: 'failed', error: createImportError(connection, getOrderProblem(order)) };
  return { outcome: 'skipped', reason: order.outcome === 'skip' ? order.skipReason : 'duplicate' };
}
