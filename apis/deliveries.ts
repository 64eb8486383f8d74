import { deliveryEndpoints } from '@/domain/deliveries/endpoints';

import { apiClient } from './client';

export const deliveryApi = apiClient.bindEndpoints(deliveryEndpoints);
