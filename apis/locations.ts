import { locationEndpoints } from '@/domain/locations/endpoints';

import { apiClient } from './client';

export const locationApi = apiClient.bindEndpoints(locationEndpoints);
