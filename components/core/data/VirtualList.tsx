import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useDeferredValue,
  useRef,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';
import { useIsScreenActive } from '@/context/ScreenActivityProvider';
import type { ListSelection } from '@/lib/keyboard/listCursor';

import { useRefreshControl } from '../layout/useRefreshControl';
import { ListCell, ListNavigation } from './ListNavigation';
import { ListLayoutContext, VirtualListCell } from './VirtualListCell';

/** FlashList's own defaults. */
const DEFAULT_DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

// Anchoring the scroll position would hide rows that arrive at the top.
const scrollAnchoring = { disabled: true };

function ActiveFlashList<Item>({
  isScreenActive,
  ...props
}: FlashListProps<Item> & { isScreenActive: boolean; ref: RefObject<FlashListRef<Item> | null> }): ReactNode {
  return (
    <ListLayoutContext value={props.ref}>
      <FlashList {...props} CellRendererComponent={VirtualListCell} keyboardShouldPersistTaps="handled" />
    </ListLayoutContext>
  );
}

/** FlashList measures its rows on every render, so it is not rendered again while its screen is hidden. */
const FreezableFlashList = memo(
  ActiveFlashList,
  (_, { isScreenActive }) => !isScreenActive,
) as typeof ActiveFlashList;

export interface VirtualListProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** Row components are recycled, so they must keep no state of their own. */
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
  listRef?: RefObject<FlashListRef<Item> | null>;
  /** Lets the keyboard select a row, a range or all rows. */
  selection?: ListSelection;
  /** For rows without a control. The list itself then takes the focus, so that the keyboard can scroll it. */
  isFocusable?: boolean;
}

/** A virtualised list with the screen's margins, for a Screen or Sheet that has `isScrollable={false}`. */
export function VirtualList<Item>({
  items,
  getItemKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  drawDistance = DEFAULT_DRAW_DISTANCE,
  listRef: externalListRef,
  selection,
  isFocusable,
}: VirtualListProps<Item>): ReactNode {
  const internalListRef = useRef<FlashListRef<Item>>(null);
  const listRef = externalListRef ?? internalListRef;
  const isScreenActive = useIsScreenActive();
  // Rows outside the viewport are mounted in a later render than the first visible ones.
  const hasShownRows = useDeferredValue(items.length > 0, false);
  const refreshControl = useRefreshControl(onRefresh);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <ListCell itemKey={getItemKey(item)}>{renderItem(item, index)}</ListCell>,
    [getItemKey, renderItem],
  );
  return (
    <ListNavigation items={items} getItemKey={getItemKey} listRef={listRef} selection={selection}>
      <FreezableFlashList
        isScreenActive={isScreenActive}
        ref={listRef}
        tabIndex={isFocusable ? 0 : undefined}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        drawDistance={hasShownRows ? drawDistance : 0}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={scrollAnchoring}
        contentContainerStyle={styles.content}
      />
    </ListNavigation>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
