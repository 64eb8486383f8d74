import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { transferApi } from '@/apis/inventory';
import { getAdjustmentDelta } from '@/domain/inventory/stock';
import type { StockChange } from '@/domain/inventory/stockChanges';
import { matchReceiptLines } from '@/domain/purchasing/receipts';
import { createReadyOrderFinder, dispatchCommands, getDispatchEffect } from '@/store/commands/dispatch';
import { inventoryCommands } from '@/store/commands/inventory';
import { findCachedPurchaseOrder, purchasingCommands } from '@/store/commands/purchasing';
import { getCheckInEffect, returnCommands } from '@/store/commands/returns';
import { groupStockChanges } from '@/store/commands/stockEffects';
import { apiCache } from '@/store/queryCache';

import { useLocations } from './useLocations';
import { usePendingCommands } from './useOutbox';

/** The stock changes of all queued commands, by product, in order. */
export function usePendingStockChanges(): Record<string, StockChange[]> {
  const counts = usePendingCommands(inventoryCommands.createCount);
  const adjustments = usePendingCommands(inventoryCommands.createAdjustment);
  const sales = usePendingCommands(inventoryCommands.createCounterSale);
  const transferReceipts = usePendingCommands(inventoryCommands.receiveTransfer);
  const purchaseReceipts = usePendingCommands(purchasingCommands.createReceipt);
  const dispatches = usePendingCommands(dispatchCommands.confirmDispatch);
  const checkIns = usePendingCommands(returnCommands.checkInReturn);
  const locations = useLocations().data;

  return useMemo(() => {
    const findReadyOrder = dispatches.length > 0 ? createReadyOrderFinder() : null;
    const commands = [
      ...counts.map(({ request: { body }, ...item }) => ({
        ...item,
        locationId: body.locationId,
        lines: body.lines.map(({ productId, qtyCounted }) => ({
          productId,
          qty: qtyCounted,
          isAbsolute: true,
        })),
      })),
      ...adjustments.map(({ request: { body }, ...item }) => ({
        ...item,
        locationId: body.locationId,
        lines: body.lines.map((line) => ({ ...line, qty: getAdjustmentDelta(body.direction, line.qty) })),
      })),
      ...sales.map(({ request: { body }, ...item }) => ({
        ...item,
        locationId: body.locationId,
        lines: body.lines.map((line) => ({ ...line, qty: -line.qty })),
      })),
      ...transferReceipts.flatMap(({ request: { params, body }, ...item }) => {
        const transfer = apiCache.getReply(transferApi.getTransfer, { params });
        return transfer ? { ...item, locationId: transfer.toLocationId, lines: body.lines } : [];
      }),
      ...purchaseReceipts.flatMap(({ request: { body }, ...item }) => {
        const order = findCachedPurchaseOrder(body.poId);
        return order
          ? { ...item, locationId: body.locationId, lines: matchReceiptLines(order, body.lines) }
          : [];
      }),
      ...dispatches.flatMap(({ request: { body }, ...item }) => {
        const order = findReadyOrder?.(body.orderId);
        return order ? { ...item, ...getDispatchEffect(order, item.createdAt) } : [];
      }),
      ...checkIns.flatMap(({ request: { params, body }, ...item }) => {
        const effect = getCheckInEffect(params.id, body, item.createdAt);
        return effect ? { ...item, ...effect } : [];
      }),
    ];
    const effects = sortBy(commands, ['sequence']).map((command) => ({
      ...command,
      occurredAt: command.createdAt,
    }));
    return groupStockChanges(effects, locations);
  }, [counts, adjustments, sales, transferReceipts, purchaseReceipts, dispatches, checkIns, locations]);
}
