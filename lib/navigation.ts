import { type Href, router } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened directly by a link. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function setSearchParam(search: string): void {
  router.setParams({ search: search || undefined });
}
