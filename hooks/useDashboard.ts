import type { UseQueryResult } from '@tanstack/react-query';

import { dashboardApi } from '@/apis/dashboard';
import { entityTypeSchema } from '@/domain/api/changeEvents';
import type { Dashboard } from '@/domain/dashboard/schemas';
import { invalidateEntityTypes } from '@/store/queryCache';

import { useApiQuery } from './useApiQuery';

/** Without `locationId`, the counts cover every location. */
export function useDashboard(locationId?: string): UseQueryResult<Dashboard> {
  return useApiQuery(dashboardApi.getDashboard, { query: { locationId } });
}

/** Refetches every card, including those with a query of their own. */
export function refreshDashboard(): Promise<void> {
  return invalidateEntityTypes(entityTypeSchema.options);
}
