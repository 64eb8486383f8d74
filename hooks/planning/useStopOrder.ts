import { partition, sortBy } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';

import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';

import { useReorderStops } from './usePlanning';

export interface StopOrder {
  visitedStops: Stop[];
  pendingStops: Stop[];
  isSaving: boolean;
  /** Resolves to whether the server accepted the order. */
  reorderStops: (pendingStops: readonly Stop[]) => Promise<boolean>;
}

/** Shows a new order at once, and saves orders sequentially so that the last one wins. */
export function useStopOrder({ id, stops }: DeliveryRoute): StopOrder {
  const { submit } = useReorderStops();
  const [unsavedIds, setUnsavedIds] = useState<string[] | null>(null);
  const lastSaveRef = useRef(Promise.resolve(true));

  const [pendingStops, visitedStops] = useMemo(() => {
    const orderedStops = unsavedIds
      ? sortBy(stops, [(stop) => unsavedIds.indexOf(stop.id)]).map((stop, index) => ({
          ...stop,
          seq: index + 1,
        }))
      : stops;
    return partition(orderedStops, (stop) => stop.status === 'pending');
  }, [stops, unsavedIds]);

  function reorderStops(orderedStops: readonly Stop[]): Promise<boolean> {
    const stopIds = orderedStops.map((stop) => stop.id);
    setUnsavedIds(stopIds);
    lastSaveRef.current = lastSaveRef.current.then(async () => {
      const route = await submit({ params: { id }, body: { stopIds } });
      setUnsavedIds((ids) => (ids === stopIds ? null : ids));
      return route !== null;
    });
    return lastSaveRef.current;
  }

  return { visitedStops, pendingStops, isSaving: unsavedIds !== null, reorderStops };
}
