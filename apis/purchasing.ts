import { purchasingEndpoints } from '@/domain/purchasing/endpoints';

import { apiClient } from './client';

export const purchasingApi = apiClient.bindEndpoints(purchasingEndpoints);
