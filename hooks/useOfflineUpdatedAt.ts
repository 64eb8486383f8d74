import { useIsOnline } from './useIsOnline';

/**
 * Returns `source.dataUpdatedAt` while offline with data, and else undefined. Online the field is not read, since
 * TanStack Query would then render on every refetch. Call it in the component or hook that runs the query.
 */
export function useOfflineUpdatedAt(source: { dataUpdatedAt: number } | undefined): number | undefined {
  return useIsOnline() || !source?.dataUpdatedAt ? undefined : source.dataUpdatedAt;
}
