import type { UseQueryResult } from '@tanstack/react-query';

import { companyApi } from '@/apis/company';
import type { CompanyOptions, CompanyReply, SetupProgress } from '@/domain/company/schemas';
import { apiCache } from '@/store/queryCache';
import { addReauthentication } from '@/store/reauthentication';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useCompany(): UseQueryResult<CompanyReply> {
  return useApiQuery(companyApi.getCompany, {}, { staleTimeMs: 60_000 });
}

export function useCompanyOptions(): UseQueryResult<CompanyOptions> {
  return useApiQuery(companyApi.getCompanyOptions, {});
}

export function useSetupProgress(isEnabled: boolean): UseQueryResult<SetupProgress> {
  return useApiQuery(companyApi.getSetupProgress, isEnabled ? {} : null);
}

export function useUpdateCompany(): ApiMutation<typeof companyApi.updateCompany> {
  return useApiMutation(addReauthentication(companyApi.updateCompany), {
    entityTypes: ['company'],
    cacheReply: (company) => apiCache.setReply(companyApi.getCompany, {}, company),
  });
}
