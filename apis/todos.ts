import { todoEndpoints } from '@/domain/todos/endpoints';

import { apiClient } from './client';

export const todoApi = apiClient.bindEndpoints(todoEndpoints);
