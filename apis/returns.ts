import { returnEndpoints } from '@/domain/returns/endpoints';

import { apiClient } from './client';

export const returnApi = apiClient.bindEndpoints(returnEndpoints);
