import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactNode, type RefObject, useCallback, useDeferredValue, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';
import { useIsScreenActive } from '@/context/ScreenActivityProvider';

import { useRefreshControl } from '../layout/useRefreshControl';
import { useListHandle } from './useListHandle';
import { ListLayoutContext, VirtualListCell } from './VirtualListCell';
import { END_REACHED_THRESHOLD, ROW_GAP, type VirtualListProps } from './VirtualListProps';

/** FlashList's own default. */
const DEFAULT_DRAW_DISTANCE = 250;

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
  listRef,
  isFocusable,
}: VirtualListProps<Item>): ReactNode {
  const flashListRef = useRef<FlashListRef<Item>>(null);
  useListHandle(listRef, flashListRef);
  const isScreenActive = useIsScreenActive();
  // Rows outside the viewport are mounted in a later render than the first visible ones.
  const hasShownRows = useDeferredValue(items.length > 0, false);
  const refreshControl = useRefreshControl(onRefresh);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>,
    [renderItem],
  );
  return (
    <FreezableFlashList
      isScreenActive={isScreenActive}
      ref={flashListRef}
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
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      maintainVisibleContentPosition={scrollAnchoring}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  cell: { paddingBottom: ROW_GAP },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
