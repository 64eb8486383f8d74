import type { ApiRequest, BoundEndpoint } from '@/apis/client/types';
import { csvExportApi } from '@/apis/spreadsheets';
import type { csvExportEndpoints } from '@/domain/spreadsheets/endpoints';

import { useApiFile, type ApiFile } from './useApiFile';

type Endpoints = typeof csvExportEndpoints;
export type CsvExportName = keyof Endpoints;
export type CsvExportRequest<Name extends CsvExportName> = ApiRequest<Endpoints[Name]>;

export function useCsvExport<Name extends CsvExportName>(name: Name): ApiFile<Endpoints[Name]> {
  const endpoints: { [Key in CsvExportName]: BoundEndpoint<Endpoints[Key]> } = csvExportApi;
  return useApiFile<Endpoints[Name]>(endpoints[name]);
}
