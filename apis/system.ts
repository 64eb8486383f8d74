import { systemEndpoints } from '@/domain/api/systemEndpoints';

import { apiClient } from './client';

export const systemApi = apiClient.bindEndpoints(systemEndpoints);
