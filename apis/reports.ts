import { reportEndpoints } from '@/domain/reports/endpoints';

import { apiClient } from './client';

export const reportApi = apiClient.bindEndpoints(reportEndpoints);
