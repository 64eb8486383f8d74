/** The part of a TanStack Query result that the data components read. A hook can derive its `data`. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface TimedQueryState<Data> extends QueryState<Data> {
  /** When the reply that `data` comes from was fetched. Undefined while online. */
  offlineUpdatedAt: number | undefined;
}

export interface TimedData<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
}

/** Returns record `id` from `workingSet` if that was fetched later than `recordQuery`, and else from `recordQuery`. */
export function findNewestRecord<Item extends { id: string }>(
  id: string | null,
  recordQuery: TimedData<NoInfer<Item>>,
  workingSet: TimedData<Item[]>,
): TimedData<Item> | undefined {
  const newerItems = workingSet.dataUpdatedAt > recordQuery.dataUpdatedAt ? workingSet.data : undefined;
  const newerItem = newerItems?.find((item) => item.id === id);
  if (newerItem) return { data: newerItem, dataUpdatedAt: workingSet.dataUpdatedAt };
  return recordQuery.data && recordQuery;
}
