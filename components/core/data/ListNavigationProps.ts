import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';

import type { ListSelection } from '@/lib/keyboard/listCursor';

export const ROW_GAP = 10;

export interface ListNavigationProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  listRef: RefObject<FlashListRef<Item> | null>;
  selection?: ListSelection;
  children: ReactNode;
}

export interface ListCellProps {
  itemKey: string;
  children: ReactNode;
}
