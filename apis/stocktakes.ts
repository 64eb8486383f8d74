import { stocktakeEndpoints } from '@/domain/stocktakes/endpoints';

import { apiClient } from './client';

export const stocktakeApi = apiClient.bindEndpoints(stocktakeEndpoints);
