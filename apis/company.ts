import { companyEndpoints } from '@/domain/company/endpoints';

import { apiClient } from './client';

export const companyApi = apiClient.bindEndpoints(companyEndpoints);
