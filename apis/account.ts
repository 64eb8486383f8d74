import { accountEndpoints } from '@/domain/auth/accountEndpoints';

import { apiClient } from './client';

export const accountApi = apiClient.bindEndpoints(accountEndpoints);
