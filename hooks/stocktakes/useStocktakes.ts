import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { stocktakeApi } from '@/apis/stocktakes';
import type { LineListQuery } from '@/domain/stocktakes/requests';
import type { Stocktake, StocktakeLine, StocktakeStatus } from '@/domain/stocktakes/schemas';
import { useApiFile, type ApiFile } from '@/hooks/useApiFile';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, useListQuery, type ListQueryResult } from '@/hooks/useApiQuery';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { usePermission } from '@/hooks/useSession';
import { cacheStocktake, cacheStocktakeUpdate } from '@/store/commands/stocktakes';
import { getReplyOptions } from '@/store/queryCache';

/** Every row of the counting screen reads these queries, and change events keep them current. */
const STALE_TIME_MS = 60_000;

const statusesByView = {
  open: ['open'],
  finished: ['posted', 'cancelled'],
} satisfies Record<string, StocktakeStatus[]>;
type StocktakeView = keyof typeof statusesByView;

export type LineFilters = Pick<LineListQuery, 'status' | 'sort' | 'search'>;

export function useStocktakeList(view: StocktakeView | null, search = ''): ListQueryResult<Stocktake> {
  return useListQuery(
    stocktakeApi.listStocktakes,
    view && { query: { status: statusesByView[view], search } },
  );
}

export function useStocktake(id: string): UseQueryResult<Stocktake> {
  return useApiQuery(stocktakeApi.getStocktake, { params: { id } });
}

export function useStocktakeLines(id: string, query: LineFilters): ListQueryResult<StocktakeLine> {
  return useListQuery(stocktakeApi.listStocktakeLines, { params: { id }, query });
}

/** The lines that the device stores for offline counting. A null `id` disables the query. */
export function useCountSheet(id: string | null): StocktakeLine[] | undefined {
  const request = id === null ? null : { params: { id } };
  return useApiQuery(stocktakeApi.getCountSheet, request, { staleTimeMs: STALE_TIME_MS }).data?.lines;
}

/** Reads the line from the count sheet, else from the server. Undefined while it is unknown or not listed. */
export function useStocktakeLine(id: string, productId: string): StocktakeLine | undefined {
  const sheetLines = useCountSheet(id);
  const sheetLine = sheetLines?.find((line) => line.product.id === productId);
  const request = sheetLines && !sheetLine ? { params: { id }, query: { productId } } : null;
  const { data } = useApiQuery(stocktakeApi.listStocktakeLines, request, { staleTimeMs: STALE_TIME_MS });
  return sheetLine ?? data?.items[0];
}

/** Keeps the open stocktakes of the user's location on the device, so that they can be counted offline. */
export function useStocktakeWorkingSet(): void {
  const { defaultLocationId } = useDefaultLocation();
  const { data } = useStocktakeList(usePermission('warehouse.operate') ? 'open' : null);
  const requests = (data?.pages.flatMap((page) => page.items) ?? [])
    .filter((stocktake) => stocktake.locationId === defaultLocationId)
    .map(({ id }) => ({ params: { id } }));
  useQueries({
    queries: requests.flatMap((request) => [
      { ...getReplyOptions(stocktakeApi.getStocktake, request), refetchInterval: false as const },
      { ...getReplyOptions(stocktakeApi.getCountSheet, request), refetchInterval: false as const },
    ]),
  });
}

const mutationOptions = { entityTypes: ['stocktake'], cacheReply: cacheStocktake } as const;

/** For the commands whose duration grows with the number of lines. */
const bulkMutationOptions = { ...mutationOptions, timeoutMs: 120_000 };

export function useCreateStocktake(): ApiMutation<typeof stocktakeApi.createStocktake> {
  return useApiMutation(stocktakeApi.createStocktake, bulkMutationOptions);
}

export function useReviewStocktake(): ApiMutation<typeof stocktakeApi.reviewStocktake> {
  return useApiMutation(stocktakeApi.reviewStocktake, bulkMutationOptions);
}

export function usePostStocktake(): ApiMutation<typeof stocktakeApi.postStocktake> {
  return useApiMutation(stocktakeApi.postStocktake, {
    ...bulkMutationOptions,
    entityTypes: ['stocktake', 'product'],
  });
}

export function useCancelStocktake(): ApiMutation<typeof stocktakeApi.cancelStocktake> {
  return useApiMutation(stocktakeApi.cancelStocktake, mutationOptions);
}

export function useDecideLine(): ApiMutation<typeof stocktakeApi.decideStocktakeLine> {
  return useApiMutation(stocktakeApi.decideStocktakeLine, {
    ...mutationOptions,
    cacheReply: cacheStocktakeUpdate,
  });
}

export function useLineExport(): ApiFile<typeof stocktakeApi.exportStocktakeLines> {
  return useApiFile(stocktakeApi.exportStocktakeLines);
}
