import { csvExportEndpoints, spreadsheetImportEndpoints } from '@/domain/spreadsheets/endpoints';

import { apiClient } from './client';

export const spreadsheetImportApi = apiClient.bindEndpoints(spreadsheetImportEndpoints);
export const csvExportApi = apiClient.bindEndpoints(csvExportEndpoints);
