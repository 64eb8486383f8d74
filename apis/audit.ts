import { auditEndpoints } from '@/domain/audit/endpoints';

import { apiClient } from './client';

export const auditApi = apiClient.bindEndpoints(auditEndpoints);
