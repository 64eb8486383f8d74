import { type Href, router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

interface NavigatorState {
  index?: number;
  routes: readonly Route[];
}

interface Route {
  name: string;
  path?: string;
  state?: NavigatorState;
}

/** Returns the route of the tab navigator, unless a screen covers it. */
function findTabsRoute({ routes, index = -1 }: NavigatorState): Route | undefined {
  const route = routes.at(index);
  return route?.name === '(tabs)' ? route : route?.state && findTabsRoute(route.state);
}

/**
 * Returns a function that opens a tab's screen. `router.push` would stack a second set of tabs. The state
 * is read on use, because `useSegments` would render every caller on each navigation.
 */
export function useOpenTab(): (href: Href) => void {
  const navigationRef = useNavigationContainerRef();
  return useCallback(
    (href) => {
      const state = navigationRef.current?.getRootState();
      if (!state || findTabsRoute(state)) router.navigate(href);
      else router.dismissTo(href);
    },
    [navigationRef],
  );
}

/** Opens a tab by its route's name. Unlike an href, that leaves absent parameters identical, so no screen renders. */
export function useSwitchTab(): (name: string) => void {
  const navigationRef = useNavigationContainerRef();
  const openTab = useOpenTab();
  return useCallback(
    (name) => {
      const state = navigationRef.current?.getRootState();
      const tabsRoute = state && findTabsRoute(state);
      if (!tabsRoute) return openTab(name === 'index' ? '/' : `/${name}`);
      // The tab that the app started on keeps its link's `path`, which the router would parse on every visit.
      const path = tabsRoute.state?.routes.find((tab) => tab.name === name)?.path ? '' : undefined;
      navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, path } });
    },
    [navigationRef, openTab],
  );
}
