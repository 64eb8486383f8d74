import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { transferApi } from '@/apis/inventory';
import { getAdjustmentDelta } from '@/domain/inventory/stock';
import type { StockChange } from '@/domain/inventory/stockChanges';
import { matchReceiptLines } from '@/domain/purchasing/receipts';
import { inventoryCommands } from '@/store/commands/inventory';
import { findCachedPurchaseOrder, purchasingCommands } from '@/store/commands/purchasing';
import { apiCache } from '@/store/queryCache';

import { useLocations } from './useLocations';
import { usePendingCommands } from './useOutbox';

/** The stock changes of the queued counts, adjustments, sales and receipts, by product, in order. */
export function usePendingStockChanges(): Record<string, StockChange[]> {
  const counts = usePendingCommands(inventoryCommands.createCount);
  const adjustments = usePendingCommands(inventoryCommands.createAdjustment);
  const sales = usePendingCommands(inventoryCommands.createCounterSale);
  const transferReceipts = usePendingCommands(inventoryCommands.receiveTransfer);
  const purchaseReceipts = usePendingCommands(purchasingCommands.createReceipt);
  const locations = useLocations().data;

  return useMemo(() => {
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
    ];
    const changes = sortBy(commands, ['sequence']).flatMap(({ locationId, lines, createdAt }) => {
      const locationName = locations?.find((location) => location.id === locationId)?.name ?? '';
      return lines.map((line) => ({
        isAbsolute: false,
        ...line,
        locationId,
        locationName,
        occurredAt: createdAt,
      }));
    });
    return groupBy(changes, (change) => change.productId);
  }, [counts, adjustments, sales, transferReceipts, purchaseReceipts, locations]);
}
