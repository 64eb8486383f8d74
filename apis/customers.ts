import { customerEndpoints } from '@/domain/customers/endpoints';

import { apiClient } from './client';

export const customerApi = apiClient.bindEndpoints(customerEndpoints);
