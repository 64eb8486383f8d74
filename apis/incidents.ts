import { incidentEndpoints } from '@/domain/incidents/endpoints';

import { apiClient } from './client';

export const incidentApi = apiClient.bindEndpoints(incidentEndpoints);
