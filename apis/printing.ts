import { printingEndpoints } from '@/domain/printing/endpoints';

import { apiClient } from './client';

export const printingApi = apiClient.bindEndpoints(printingEndpoints);
