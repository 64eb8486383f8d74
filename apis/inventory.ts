import { binEndpoints } from '@/domain/inventory/binEndpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';

import { apiClient } from './client';

export const binApi = apiClient.bindEndpoints(binEndpoints);
export const inventoryApi = apiClient.bindEndpoints(inventoryEndpoints);
export const transferApi = apiClient.bindEndpoints(transferEndpoints);
