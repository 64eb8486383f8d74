import { keyBy } from 'es-toolkit';

import { inventoryApi, transferApi } from '@/apis/inventory';
import type { StockBalance, StockDocument } from '@/domain/inventory/documentSchemas';
import { applyStockChange, replaceOnHand } from '@/domain/inventory/stockChanges';
import { transferSummarySchema, type Transfer } from '@/domain/inventory/transferSchemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import { apiCache } from '@/store/queryCache';

type PostedBalances = Pick<StockDocument, 'locationId' | 'locationName' | 'occurredAt'> & {
  lines: StockBalance[];
};

export function cacheStockBalances({ locationId, locationName, occurredAt, lines }: PostedBalances): void {
  const balancesByProductId = keyBy(lines, (line) => line.productId);
  apiCache.updateReplies(inventoryApi.getProduct, (product) => {
    const balance = balancesByProductId[product.id];
    if (!balance) return product;
    const { productId, onHand: qty } = balance;
    return applyStockChange(product, {
      productId,
      locationId,
      locationName,
      occurredAt,
      qty,
      isAbsolute: true,
    });
  });
  apiCache.updateListItems(inventoryApi.listInventory, (items, { query }) =>
    items.map((item) => {
      const balance = balancesByProductId[item.id];
      if (!balance || (query.locationId && query.locationId !== locationId)) return item;
      return replaceOnHand(item, query.locationId ? balance.onHand : balance.totalOnHand);
    }),
  );
}

export function cacheTransfer(transfer: Transfer): void {
  apiCache.setReply(transferApi.getTransfer, { params: { id: transfer.id } }, transfer);
  apiCache.updateListItems(transferApi.listTransfers, (items) =>
    items.map((item) => (item.id === transfer.id ? transferSummarySchema.parse(transfer) : item)),
  );
}

function skipUnknownCodes<Request extends { body: object }>(request: Request): Request {
  return { ...request, body: { ...request.body, skipUnknownCodes: true } };
}

export const unknownCodeFixes = {
  unknown_codes: { label: 'Save without unknown codes', amendRequest: skipUnknownCodes },
};

const stockDocumentOptions = {
  entityTypes: ['product'],
  cacheReply: cacheStockBalances,
  fixes: unknownCodeFixes,
} as const;

export const inventoryCommands = {
  createCount: defineOutboxCommand({ ...stockDocumentOptions, endpoint: inventoryApi.createCount }),
  createAdjustment: defineOutboxCommand({ ...stockDocumentOptions, endpoint: inventoryApi.createAdjustment }),
  createCounterSale: defineOutboxCommand({
    ...stockDocumentOptions,
    endpoint: inventoryApi.createCounterSale,
  }),
  receiveTransfer: defineOutboxCommand({
    endpoint: transferApi.receiveTransfer,
    entityTypes: ['transfer', 'product'],
    cacheReply(transfer) {
      const { toLocationId, toLocationName, closedAt, sentAt, lines } = transfer;
      cacheTransfer(transfer);
      cacheStockBalances({
        locationId: toLocationId,
        locationName: toLocationName,
        occurredAt: closedAt ?? sentAt,
        lines,
      });
    },
  }),
};
