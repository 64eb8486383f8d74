import { difference, isEqual, union, uniqBy, xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { Page } from '@/domain/api/pagination';
import { MAX_BULK_ORDER_COUNT } from '@/domain/orders/requests';
import type { OrderSummary } from '@/domain/orders/schemas';
import { useOrders } from '@/hooks/useOrders';
import type { ListSelection } from '@/lib/keyboard/listCursor';

export interface OrderSelection {
  /** Null outside selection mode. */
  checkedIds: ReadonlySet<string> | null;
  checkedOrders: OrderSummary[];
  /** For the list's keyboard shortcuts. Deselecting the last order ends selection mode. */
  listSelection: ListSelection;
  startSelection: () => void;
  endSelection: () => void;
  toggleOrder: (id: string) => void;
  selectLoadedOrders: () => void;
}

/** An order stays selected after an action takes it out of the filtered list, so that actions can be chained. */
export function useOrderSelection(loadedPages: readonly Page<OrderSummary>[]): OrderSelection {
  const [ids, setIds] = useState<string[] | null>(null);
  const checkedIds = useMemo(() => ids && new Set(ids), [ids]);
  // Thousands of orders can be loaded, so they are searched only in selection mode.
  const selectableOrders = ids ? loadedPages.flatMap((page) => page.items) : [];
  const loadedIds = selectableOrders.map((order) => order.id);
  const unlistedIds = difference(ids ?? [], loadedIds);
  const unlistedQuery = useOrders(
    unlistedIds.length > 0 ? { ids: unlistedIds, pageSize: MAX_BULK_ORDER_COUNT } : null,
  );
  const unlistedOrders = (!unlistedQuery.isPlaceholderData && unlistedQuery.data?.pages[0]?.items) || [];
  // An order that has just left the list is in neither query until `unlistedQuery` has loaded.
  const [previousOrders, setPreviousOrders] = useState<OrderSummary[]>([]);
  const checkedOrders = uniqBy(
    [...selectableOrders, ...unlistedOrders, ...previousOrders].filter((order) => checkedIds?.has(order.id)),
    (order) => order.id,
  );
  if (!isEqual(checkedOrders, previousOrders)) setPreviousOrders(checkedOrders);

  return {
    checkedIds,
    checkedOrders,
    listSelection: {
      selectedKeys: ids ?? [],
      onChange: (keys) => setIds(keys.length > 0 ? keys.slice(0, MAX_BULK_ORDER_COUNT) : null),
    },
    startSelection: useCallback(() => setIds([]), []),
    endSelection: () => setIds(null),
    toggleOrder: useCallback(
      (id) => setIds((current) => xor(current ?? [], [id]).slice(0, MAX_BULK_ORDER_COUNT)),
      [],
    ),
    selectLoadedOrders: () => setIds(union(ids ?? [], loadedIds).slice(0, MAX_BULK_ORDER_COUNT)),
  };
}
