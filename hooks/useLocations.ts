import type { UseQueryResult } from '@tanstack/react-query';

import { locationApi } from '@/apis/locations';
import type { Location } from '@/domain/locations/schemas';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useAllItemsQuery } from './useApiQuery';

export function useLocations(): UseQueryResult<Location[]> {
  return useAllItemsQuery(locationApi.listLocations, { query: {} }, { staleTimeMs: 60_000 });
}

export function useLocation(id: string | null): Location | undefined {
  return useLocations().data?.find((location) => location.id === id);
}

export function useCreateLocation(): ApiMutation<typeof locationApi.createLocation> {
  // The company's first location becomes its creator's home location.
  return useApiMutation(locationApi.createLocation, { entityTypes: ['location', 'user'] });
}

export function useUpdateLocation(): ApiMutation<typeof locationApi.updateLocation> {
  return useApiMutation(locationApi.updateLocation, { entityTypes: ['location'] });
}
