import { connectionEndpoints } from '@/domain/imports/connectionEndpoints';
import { importEndpoints } from '@/domain/imports/endpoints';

import { apiClient } from './client';

export const importApi = apiClient.bindEndpoints(importEndpoints);
export const connectionApi = apiClient.bindEndpoints(connectionEndpoints);
