import { retry } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Product } from '@/domain/inventory/schemas';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocation } from '@/hooks/useLocations';
import { useProduct } from '@/hooks/useProducts';
import {
  findLine,
  isCodeLine,
  resolveCodeLine,
  undoLastAddition,
  updateLine,
  type ScanList,
} from '@/lib/inventory/scanList';
import { logError } from '@/lib/logError';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';
import { saveDraft } from '@/store/drafts';
import { lookUpProduct } from '@/store/productLookup';

import { useScanList, type ScanListDraft } from './useScanList';
import { getStockDraftKey, useStockDrafts, type StockTask } from './useStockDrafts';

const LOOKUP_RETRY_DELAY_MS = 5_000;

export interface StockEntry {
  draft: ScanListDraft;
  /** Empty until a user who has no default location chooses one. */
  locationId: string;
  locationName: string;
  /** Takes the lines along, unless that location has an unfinished list of its own. */
  changeLocation: (locationId: string) => void;
}

/** Looks up the codes that were scanned without a connection, one at a time, once there is one. */
export function useCodeResolution({ value, update }: ScanListDraft): void {
  const isOnline = useIsOnline();
  const { key, scan } = value.lines.filter(isCodeLine).find((line) => !line.isUnknown) ?? {};
  useEffect(() => {
    if (!isOnline || !key || !scan) return undefined;
    const controller = new AbortController();
    retry(() => lookUpProduct(scan), { delay: LOOKUP_RETRY_DELAY_MS, signal: controller.signal })
      .then((match) =>
        update((list) =>
          match
            ? resolveCodeLine(list, key, match.product, match.qty)
            : updateLine(list, key, { isUnknown: true }),
        ),
      )
      .catch((error: unknown) => controller.signal.aborted || logError(error));
    return () => controller.abort();
  }, [isOnline, key, scan, update]);
}

/** Adds the URL's product. Leaving without any input removes it, so that it cannot join a later list. */
function useInitialProduct(draft: ScanListDraft, productId: string | undefined, qty: number): void {
  const { data: product, error } = useProduct(productId ?? null);
  const initialListRef = useRef<ScanList>(null);

  const addProduct = useEffectEvent((initialProduct: Product) => {
    router.setParams({ productId: undefined });
    if (findLine(draft.getValue(), initialProduct.id)) return;
    draft.actions.addProduct(initialProduct, qty);
    initialListRef.current = draft.getValue();
  });
  const reportFailure = useEffectEvent(() => {
    router.setParams({ productId: undefined });
    showToast({ type: 'error', title: "Couldn't add the product", message: getErrorMessage(error) });
  });
  const removeUneditedLine = useEffectEvent(() => {
    if (draft.getValue() === initialListRef.current) draft.update(undoLastAddition);
  });

  useEffect(() => {
    if (product) addProduct(product);
    else if (error) reportFailure();
  }, [product, error]);
  useEffect(() => () => removeUneditedLine(), []);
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
  useInitialProduct(draft, params.productId, task === 'count' ? 0 : 1);

  function changeLocation(nextLocationId: string): void {
    if (nextLocationId === locationId) return;
    if (!draftLocationIds.includes(nextLocationId)) {
      saveDraft(getStockDraftKey(task, nextLocationId), draft.getValue());
      draft.clear();
    }
    router.setParams({ locationId: nextLocationId });
  }

  return { draft, locationId, locationName: useLocation(locationId)?.name ?? '', changeLocation };
}
