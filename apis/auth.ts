import { authEndpoints } from '@/domain/auth/endpoints';

import { apiClient } from './client';

export const authApi = apiClient.bindEndpoints(authEndpoints);
