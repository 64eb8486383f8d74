import { type Href, router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useBreakpoints } from './useBreakpoints';

interface SplitSelection {
  selectedId: string | undefined;
  selectItem: (id: string) => void;
}

/**
 * The selection of a SplitView: the `selected` URL parameter on a desktop, and navigation to
 * `getDetailHref(id)` in a narrower window. `selectItem` is stable when `getDetailHref` is.
 */
export function useSplitSelection(getDetailHref: (id: string) => Href): SplitSelection {
  const { isDesktop } = useBreakpoints();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const selectItem = useCallback(
    (id: string) => (isDesktop ? router.setParams({ selected: id }) : router.navigate(getDetailHref(id))),
    [isDesktop, getDetailHref],
  );
  return { selectedId: isDesktop ? selected : undefined, selectItem };
}
