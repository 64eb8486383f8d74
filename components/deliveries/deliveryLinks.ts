import type { Href } from 'expo-router';

export function getStopHref(id: string): Href {
  return `/stop/${id}`;
}

export function getRouteHref(id: string): Href {
  return `/route/${id}`;
}
