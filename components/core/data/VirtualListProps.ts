import type { ReactElement, ReactNode, RefObject } from 'react';

import type { ListSelection } from '@/lib/keyboard/listCursor';
import type { ListHandle } from '@/lib/listHandle';

export type { ListHandle };

export const ROW_GAP = 10;

/** `onEndReached` is called within this many viewport heights of the last row. */
export const END_REACHED_THRESHOLD = 3;

/** The `drawDistance` of a list that scans update or scroll, since each scan can render every drawn row. */
export const SCAN_DRAW_DISTANCE = 80;

export interface VirtualListProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Row components are recycled or unmounted outside the viewport, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows when there are none: an EmptyState. */
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** How far outside the viewport rows are rendered, in dp. */
  drawDistance?: number;
  listRef?: RefObject<ListHandle | null>;
  /** Lets the keyboard select a row, a range or all rows. */
  selection?: ListSelection;
  /** For rows without a control. The list itself then takes the focus, so that the keyboard can scroll it. */
  isFocusable?: boolean;
}
