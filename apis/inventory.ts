import { inventoryEndpoints } from '@/domain/inventory/endpoints';

import { apiClient } from './client';

export const inventoryApi = apiClient.bindEndpoints(inventoryEndpoints);
