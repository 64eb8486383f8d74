import type { UseQueryResult } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';

import { inventoryApi } from '@/apis/inventory';
import type { Page } from '@/domain/api/pagination';
import type { StockDocument } from '@/domain/inventory/documentSchemas';
import type {
  IncomingStock,
  InventoryFilters,
  InventoryItem,
  Movement,
  Product,
} from '@/domain/inventory/schemas';
import { applyStockChange, sumReservedDeltas } from '@/domain/inventory/stockChanges';
import { cacheProduct } from '@/store/productLookup';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from './useApiQuery';
import { useOfflineUpdatedAt } from './useOfflineUpdatedAt';
import { usePendingStockChanges } from './usePendingStockChanges';

type ProductQuery = Pick<UseQueryResult<Product>, 'data' | 'error' | 'isPaused' | 'refetch'> & {
  offlineUpdatedAt: number | undefined;
  /** `data` includes a stock change that is still in the outbox. */
  isQueued: boolean;
};

export function useInventoryList(
  query: InventoryFilters & { search?: string },
): ListQueryResult<InventoryItem> {
  return useListQuery(inventoryApi.listInventory, { query: { ...query, search: query.search || undefined } });
}

export function useProduct(id: string | null, staleTimeMs?: number): ProductQuery {
  const request = id === null ? null : { params: { id } };
  const query = useApiQuery(inventoryApi.getProduct, request, { staleTimeMs });
  const { data, error, isPaused, refetch } = query;
  const offlineUpdatedAt = useOfflineUpdatedAt(query);
  const pendingChanges = usePendingStockChanges()[id ?? ''] ?? [];
  const product = data && pendingChanges.reduce(applyStockChange, data);
  return { data: product, error, isPaused, refetch, offlineUpdatedAt, isQueued: pendingChanges.length > 0 };
}

export function useIncomingStock(id: string): UseQueryResult<{ items: IncomingStock[] }> {
  return useApiQuery(inventoryApi.getIncomingStock, { params: { id } });
}

export function useMovements(id: string, locationId?: string): ListQueryResult<Movement> {
  return useListQuery(inventoryApi.listMovements, { params: { id }, query: { locationId } });
}

export function useRecentMovements(id: string): UseQueryResult<Page<Movement>> {
  return useApiQuery(inventoryApi.listMovements, { params: { id }, query: { pageSize: 5 } });
}

/** The packed units per product at `locationId`, as far as this device knows. */
export function usePackedStock(locationId: string, staleTimeMs?: number): Record<string, number> {
  const request = locationId ? { query: { locationId } } : null;
  const { data } = useApiQuery(inventoryApi.getPackedStock, request, { staleTimeMs });
  const changesByProductId = usePendingStockChanges();
  // Only a dispatch releases a reservation through the outbox, and its units were packed.
  return mapValues(data?.qtyByProductId ?? {}, (qty, productId) =>
    Math.max(0, qty + sumReservedDeltas(changesByProductId[productId] ?? [], locationId)),
  );
}

export function useStockDocument(id: string): UseQueryResult<StockDocument> {
  return useApiQuery(inventoryApi.getStockDocument, { params: { id } });
}

const productMutationOptions = { entityTypes: ['product'], cacheReply: cacheProduct } as const;

export function useCreateProduct(): ApiMutation<typeof inventoryApi.createProduct> {
  return useApiMutation(inventoryApi.createProduct, productMutationOptions);
}

export function useUpdateProduct(): ApiMutation<typeof inventoryApi.updateProduct> {
  return useApiMutation(inventoryApi.updateProduct, productMutationOptions);
}

export function useArchiveProduct(): ApiMutation<typeof inventoryApi.archiveProduct> {
  return useApiMutation(inventoryApi.archiveProduct, productMutationOptions);
}

export function useRestoreProduct(): ApiMutation<typeof inventoryApi.restoreProduct> {
  return useApiMutation(inventoryApi.restoreProduct, productMutationOptions);
}

export function useUpdateStockSettings(): ApiMutation<typeof inventoryApi.updateStockSettings> {
  return useApiMutation(inventoryApi.updateStockSettings, productMutationOptions);
}

export function useLinkBarcode(): ApiMutation<typeof inventoryApi.linkBarcode> {
  return useApiMutation(inventoryApi.linkBarcode, productMutationOptions);
}

export function useUnlinkBarcode(): ApiMutation<typeof inventoryApi.unlinkBarcode> {
  return useApiMutation(inventoryApi.unlinkBarcode, productMutationOptions);
}

export function useSetProductImage(): ApiMutation<typeof inventoryApi.setProductImage> {
  return useApiMutation(inventoryApi.setProductImage, productMutationOptions);
}

export function useDeleteProductImage(): ApiMutation<typeof inventoryApi.deleteProductImage> {
  return useApiMutation(inventoryApi.deleteProductImage, productMutationOptions);
}
