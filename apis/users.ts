import { userEndpoints } from '@/domain/users/endpoints';

import { apiClient } from './client';

export const userApi = apiClient.bindEndpoints(userEndpoints);
