import { scanEndpoints } from '@/domain/scans/endpoints';

import { apiClient } from './client';

export const scanApi = apiClient.bindEndpoints(scanEndpoints);
