import { mapValues } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

import { orderListQuerySchema } from '@/domain/orders/requests';
import { setSearchParam } from '@/lib/navigation';

const filtersSchema = orderListQuerySchema.omit({ ids: true, search: true, cursor: true, pageSize: true });
export type OrderFilters = z.infer<typeof filtersSchema>;

interface OrderFilterState {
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

/** The list's search and filters, which are the URL's parameters. A malformed parameter is ignored. */
export function useOrderFilters(): OrderFilterState {
  const params = useLocalSearchParams<Record<string, string>>();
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
