import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiReply, ApiRequest, BoundEndpoint } from '@/apis/client/types';
import { reportApi } from '@/apis/reports';
import type { reportEndpoints } from '@/domain/reports/endpoints';
import { periodPresets } from '@/domain/reports/periods';
import type { ReportQuery } from '@/domain/reports/requests';
import { invalidateEntityTypes } from '@/store/queryCache';
import { useReportFilterStore } from '@/store/reportFilters';

import { useApiFile, type ApiFile } from './useApiFile';
import { useApiQuery } from './useApiQuery';
import { useBusinessClock } from './useBusinessClock';

type Endpoints = Omit<typeof reportEndpoints, 'exportReport'>;

/** The chosen filters, with a preset resolved against the company's business date. */
export function useReportFilters(): ReportQuery {
  const { period, locationId } = useReportFilterStore();
  const { today } = useBusinessClock();
  return { ...(typeof period === 'string' ? periodPresets[period](today) : period), locationId };
}

export function useReport<Name extends keyof Endpoints>(
  name: Name,
  request: ApiRequest<Endpoints[Name]> | null,
): UseQueryResult<ApiReply<Endpoints[Name]>> {
  const endpoints: { [Key in keyof Endpoints]: BoundEndpoint<Endpoints[Key]> } = reportApi;
  return useApiQuery<Endpoints[Name]>(endpoints[name], request);
}

export function useReportExport(): ApiFile<typeof reportEndpoints.exportReport> {
  return useApiFile(reportApi.exportReport);
}

export function refreshReports(): Promise<void> {
  return invalidateEntityTypes(['company']);
}
