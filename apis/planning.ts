import { planningEndpoints } from '@/domain/planning/endpoints';

import { apiClient } from './client';

export const planningApi = apiClient.bindEndpoints(planningEndpoints);
