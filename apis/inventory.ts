import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';

import { apiClient } from './client';

export const inventoryApi = apiClient.bindEndpoints(inventoryEndpoints);
export const transferApi = apiClient.bindEndpoints(transferEndpoints);
