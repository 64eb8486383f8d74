import { pickingEndpoints } from '@/domain/picking/endpoints';

import { apiClient } from './client';

export const pickingApi = apiClient.bindEndpoints(pickingEndpoints);
