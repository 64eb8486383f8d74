import { type Href, router, useSegments } from 'expo-router';

/** Returns a function that opens a tab's screen. `router.push` would stack a second set of tabs. */
export function useOpenTab(): (href: Href) => void {
  const isInsideTabs = useSegments()[0] === '(tabs)';
  return (href) => (isInsideTabs ? router.navigate(href) : router.dismissTo(href));
}
