import type { Href } from 'expo-router';

export function getOrderHref(id: string): Href {
  return `/order/${id}`;
}
