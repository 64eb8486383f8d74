import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { ApiReply, ApiRequest, BoundEndpoint } from '@/apis/client/types';
import type { Endpoint } from '@/domain/api/endpoint';

import { useApiQuery } from './useApiQuery';

export interface ExpandableQuery<Reply> {
  query: UseQueryResult<Reply>;
  isExpanded: boolean;
  expandQuery: () => void;
  /** Set while the further rows have failed to load. `query` then still has the first. */
  retryExpansion: (() => void) | undefined;
}

/** Reads a location's first rows and, after `expandQuery`, `maxPageSize` of them. The first stay while those load. */
export function useExpandableQuery<E extends Endpoint>(
  endpoint: BoundEndpoint<E>,
  locationId: string | null,
  maxPageSize: number,
): ExpandableQuery<ApiReply<E>> {
  const [expandedLocationId, setExpandedLocationId] = useState<string | null>(null);
  const isExpanded = Boolean(locationId) && locationId === expandedLocationId;
  const createRequest = (pageSize?: number): ApiRequest<E> =>
    ({ query: { locationId, pageSize } }) as ApiRequest<E>;
  const expandedQuery = useApiQuery(endpoint, isExpanded ? createRequest(maxPageSize) : null);
  const hasExpandedResult = expandedQuery.data !== undefined;
  const firstQuery = useApiQuery(endpoint, locationId && !hasExpandedResult ? createRequest() : null);
  return {
    query: hasExpandedResult ? expandedQuery : firstQuery,
    isExpanded,
    retryExpansion:
      expandedQuery.isError && !hasExpandedResult ? () => void expandedQuery.refetch() : undefined,
    expandQuery: useCallback(() => setExpandedLocationId(locationId), [locationId]),
  };
}
