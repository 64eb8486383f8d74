import { dispatchEndpoints } from '@/domain/dispatch/endpoints';

import { apiClient } from './client';

export const dispatchApi = apiClient.bindEndpoints(dispatchEndpoints);
