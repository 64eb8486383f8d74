import { type Href, router, useLocalSearchParams, useNavigationContainerRef } from 'expo-router';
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
  const navigationRef = useNavigationContainerRef();
  const selectItem = useCallback(
    (id: string) => {
      if (isDesktop) return router.setParams({ selected: id });
      // To resolve an href, the router compiles the patterns of all routes again. A route's name needs no such work.
      const pattern = getDetailHref('[id]');
      const routeNames = navigationRef.current?.getRootState().routes[0]?.state?.routeNames;
      const name = routeNames?.find((routeName) => `/${routeName.replace(/\/index$/, '')}` === pattern);
      if (name) navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params: { id } } });
      else router.navigate(getDetailHref(id));
    },
    [isDesktop, getDetailHref, navigationRef],
  );
  return { selectedId: isDesktop ? selected : undefined, selectItem };
}
