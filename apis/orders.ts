import { orderEndpoints } from '@/domain/orders/endpoints';

import { apiClient } from './client';

export const orderApi = apiClient.bindEndpoints(orderEndpoints);
