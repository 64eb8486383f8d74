import { notificationEndpoints } from '@/domain/notifications/endpoints';

import { apiClient } from './client';

export const notificationApi = apiClient.bindEndpoints(notificationEndpoints);
