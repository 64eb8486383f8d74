import { dashboardEndpoints } from '@/domain/dashboard/endpoints';

import { apiClient } from './client';

export const dashboardApi = apiClient.bindEndpoints(dashboardEndpoints);
