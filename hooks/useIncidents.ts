import { incidentApi } from '@/apis/incidents';
import type { Incident } from '@/domain/incidents/schemas';
import { apiCache } from '@/store/queryCache';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useListQuery, type ListQueryResult } from './useApiQuery';

export function useIncidents(isClosed: boolean): ListQueryResult<Incident> {
  return useListQuery(incidentApi.listIncidents, { query: { isClosed } });
}

export function useCloseIncident(): ApiMutation<typeof incidentApi.closeIncident> {
  return useApiMutation(incidentApi.closeIncident, {
    entityTypes: ['incident'],
    cacheReply: ({ id }) =>
      apiCache.updateListItems(incidentApi.listIncidents, (items, { query }) =>
        query.isClosed ? items : items.filter((item) => item.id !== id),
      ),
  });
}
