import { syncEndpoints } from '@/domain/sync/endpoints';

import { apiClient } from './client';

export const syncApi = apiClient.bindEndpoints(syncEndpoints);
