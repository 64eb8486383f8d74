import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';
import type { ListSelection } from '@/lib/keyboard/listCursor';

import { useRefreshControl } from '../layout/useRefreshControl';
import { ListCell, ListNavigation } from './ListNavigation';

// Anchoring the scroll position would hide rows that arrive at the top.
const scrollAnchoring = { disabled: true };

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
  drawDistance,
  listRef: externalListRef,
  selection,
}: VirtualListProps<Item>): ReactNode {
  const internalListRef = useRef<FlashListRef<Item>>(null);
  const listRef = externalListRef ?? internalListRef;
  const refreshControl = useRefreshControl(onRefresh);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <ListCell itemKey={getItemKey(item)}>{renderItem(item, index)}</ListCell>,
    [getItemKey, renderItem],
  );
  return (
    <ListNavigation items={items} getItemKey={getItemKey} listRef={listRef} selection={selection}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        drawDistance={drawDistance}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardShouldPersistTaps="handled"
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
