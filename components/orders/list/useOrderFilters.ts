import { identity, mapValues } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { orderListQuerySchema } from '@/domain/orders/requests';
import { setSearchParam } from '@/lib/navigation';

const filtersSchema = orderListQuerySchema.omit({ ids: true, search: true, cursor: true, pageSize: true });
export type OrderFilters = z.infer<typeof filtersSchema>;

export interface OrderFilterState {
  search: string;
  filters: OrderFilters;
  filterCount: number;
  setSearch: (search: string) => void;
  setFilters: (filters: OrderFilters) => void;
  clearSearchAndFilters: () => void;
}

function formatFilterParams(filters: OrderFilters): Record<string, string | undefined> {
  return mapValues(filtersSchema.shape, (_, name) => String(filters[name] ?? '') || undefined);
}

function createFilterState(params: Record<string, string>): OrderFilterState {
  const validEntries = Object.entries(filtersSchema.shape).flatMap(([name, schema]) =>
    params[name] && schema.safeParse(params[name]).success ? [[name, params[name]]] : [],
  );
  const filters = filtersSchema.parse(Object.fromEntries(validEntries));
  return {
    search: params.search ?? '',
    filters,
    filterCount: Object.values(filters).flat().length - (filters.createdFrom && filters.createdTo ? 1 : 0),
    setSearch: setSearchParam,
    setFilters: (nextFilters) => router.setParams(formatFilterParams(nextFilters)),
    clearSearchAndFilters: () => router.setParams({ ...formatFilterParams({}), search: undefined }),
  };
}

/** The list's search and filters, which are the URL's parameters. A malformed parameter is ignored. */
export function useOrderFilters(): OrderFilterState {
  const params = useShallow(identity<Record<string, string>>)(useLocalSearchParams<Record<string, string>>());
  return useMemo(() => createFilterState(params), [params]);
}
