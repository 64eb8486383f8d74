import { mapValues, pickBy } from 'es-toolkit';
import { router } from 'expo-router';

import { useOpenTab } from '@/hooks/useOpenTab';

type ListOpener = Record<'openOrders' | 'openInventory', (filters: object) => void>;

function formatParams(filters: object): Record<string, string> {
  return mapValues(
    pickBy(filters, (value) => value !== undefined),
    String,
  );
}

/** Opens a list with exactly the given API filters. */
export function useListOpener(): ListOpener {
  const openTab = useOpenTab();
  return {
    openOrders: (filters) => openTab({ pathname: '/orders', params: formatParams(filters) }),
    openInventory: (filters) => router.push({ pathname: '/inventory', params: formatParams(filters) }),
  };
}
