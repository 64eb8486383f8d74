import type { UseQueryResult } from '@tanstack/react-query';

import { companyApi } from '@/apis/company';
import type { Carrier } from '@/domain/company/schemas';

import { useAllItemsQuery } from './useApiQuery';

export function useCarriers(): UseQueryResult<Carrier[]> {
  return useAllItemsQuery(companyApi.listCarriers, { query: {} }, { staleTimeMs: 60_000 });
}
