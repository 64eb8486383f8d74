import type { UseQueryResult } from '@tanstack/react-query';

import { companyApi } from '@/apis/company';
import type { Carrier } from '@/domain/company/schemas';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useAllItemsQuery } from './useApiQuery';

export function useCarriers(): UseQueryResult<Carrier[]> {
  return useAllItemsQuery(companyApi.listCarriers, { query: {} }, { staleTimeMs: 60_000 });
}

export function useCreateCarrier(): ApiMutation<typeof companyApi.createCarrier> {
  return useApiMutation(companyApi.createCarrier, { entityTypes: ['carrier'] });
}

export function useUpdateCarrier(): ApiMutation<typeof companyApi.updateCarrier> {
  return useApiMutation(companyApi.updateCarrier, { entityTypes: ['carrier'] });
}
