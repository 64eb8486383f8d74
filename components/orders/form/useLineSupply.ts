import { sumBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { allocateStock, type Shortage } from '@/domain/orders/allocation';
import type { LineHint, Order } from '@/domain/orders/schemas';
import { useLineHints } from '@/hooks/useOrders';

import { getAvailableAt } from '../shortages';
import type { LineValues, OrderForm } from './orderFormValues';

interface LineSupply {
  lines: LineValues[];
  hints: ReadonlyMap<string, LineHint>;
  supplyByProductId: ReadonlyMap<string, number>;
  shortages: Shortage[];
}

/** Compares the form's lines with the stock of its location. What `editedOrder` has reserved counts as supply. */
export function useLineSupply({ control }: OrderForm, editedOrder?: Order): LineSupply {
  const [lines, customerId, locationId] = useWatch({
    control,
    name: ['lines', 'customerId', 'fulfillmentLocationId'],
  });
  const demands = lines.flatMap(({ productId, qty }) => (productId ? { productId, qty: qty || 0 } : []));
  const hints = useLineHints(
    customerId,
    demands.map((demand) => demand.productId),
    editedOrder?.id,
  );
  const heldLines = editedOrder?.fulfillmentLocationId === locationId ? editedOrder.lines : [];
  const supplyByProductId = new Map(
    [...hints].map(([productId, hint]) => [
      productId,
      getAvailableAt(hint, locationId) +
        sumBy(heldLines, (line) => (line.productId === productId ? line.qtyReserved : 0)),
    ]),
  );
  const knownDemands = demands.filter((demand) => hints.has(demand.productId));
  return {
    lines,
    hints,
    supplyByProductId,
    shortages: allocateStock(knownDemands, supplyByProductId).shortages,
  };
}
