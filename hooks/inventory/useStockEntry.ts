import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocation } from '@/hooks/useLocations';
import { useProduct } from '@/hooks/useProducts';
import { findLine, isCodeLine, resolveCodeLine, updateLine } from '@/lib/inventory/scanList';
import { logError } from '@/lib/logError';
import { saveDraft } from '@/store/drafts';
import { lookUpProduct } from '@/store/productLookup';

import { useScanList, type ScanListDraft } from './useScanList';
import { getStockDraftKey, useStockDrafts, type StockTask } from './useStockDrafts';

export interface StockEntry {
  draft: ScanListDraft;
  /** Empty until a user who has no default location chooses one. */
  locationId: string;
  locationName: string;
  /** Takes the lines along, unless that location has an unfinished list of its own. */
  changeLocation: (locationId: string) => void;
}

/** Looks up the codes that were scanned without a connection, one at a time, once there is one. */
function useCodeResolution({ value, update }: ScanListDraft): void {
  const isOnline = useIsOnline();
  const { key, scan } = value.lines.filter(isCodeLine).find((line) => !line.isUnknown) ?? {};
  useEffect(() => {
    if (!isOnline || !key || !scan) return;
    lookUpProduct(scan)
      .then((match) =>
        update((list) =>
          match
            ? resolveCodeLine(list, key, match.product, match.qty)
            : updateLine(list, key, { isUnknown: true }),
        ),
      )
      .catch(logError);
  }, [isOnline, key, scan, update]);
}

/** The scan list of `task` at the URL's `locationId`, which starts with the URL's `productId`. */
export function useStockEntry(task: StockTask): StockEntry {
  const params = useLocalSearchParams<{ locationId?: string; productId?: string }>();
  const { defaultLocationId } = useDefaultLocation();
  const draftLocationIds = useStockDrafts().flatMap((summary) =>
    summary.task === task ? summary.locationId : [],
  );
  const [resumedLocationId] = useState(params.productId ? undefined : draftLocationIds[0]);
  const locationId = params.locationId ?? resumedLocationId ?? defaultLocationId ?? '';
  const draft = useScanList(getStockDraftKey(task, locationId));
  useCodeResolution(draft);

  const product = useProduct(params.productId ?? null).data;
  const { getValue, actions } = draft;
  useEffect(() => {
    if (!product) return;
    if (!findLine(getValue(), product.id)) actions.addProduct(product, task === 'count' ? 0 : 1);
    router.setParams({ productId: undefined });
  }, [product, task, getValue, actions]);

  function changeLocation(nextLocationId: string): void {
    if (nextLocationId === locationId) return;
    if (!draftLocationIds.includes(nextLocationId)) {
      saveDraft(getStockDraftKey(task, nextLocationId), getValue());
      draft.clear();
    }
    router.setParams({ locationId: nextLocationId });
  }

  return { draft, locationId, locationName: useLocation(locationId)?.name ?? '', changeLocation };
}
