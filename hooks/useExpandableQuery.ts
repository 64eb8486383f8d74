import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { ApiReply, ApiRequest, BoundEndpoint } from '@/apis/client/types';
import type { Endpoint } from '@/domain/api/endpoint';

import { useApiQuery } from './useApiQuery';

export interface ExpandableQuery<Reply> {
  query: UseQueryResult<Reply>;
  isExpanded: boolean;
  expandQuery: () => void;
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
  const hasExpandedResult = expandedQuery.data !== undefined || expandedQuery.isError;
  const firstQuery = useApiQuery(endpoint, locationId && !hasExpandedResult ? createRequest() : null);
  return {
    query: hasExpandedResult ? expandedQuery : firstQuery,
    isExpanded,
    expandQuery: useCallback(() => setExpandedLocationId(locationId), [locationId]),
  };
}
