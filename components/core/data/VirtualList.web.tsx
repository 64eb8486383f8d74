import { defaultRangeExtractor, type Range, useVirtualizer } from '@tanstack/react-virtual';
import { sortBy } from 'es-toolkit';
import {
  type CSSProperties,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants';
import { createListCursor } from '@/lib/keyboard/listCursor';
import type { Marker } from '@/lib/keyboard/markers';
import { createSlotAssigner } from '@/lib/rowSlots';
import { waitForPaint } from '@/lib/waitForPaint';

import { Box } from '../layout/Box';
import { END_REACHED_THRESHOLD, type VirtualListProps } from './VirtualListProps';
import { VirtualRow } from './VirtualRow.web';

const ESTIMATED_ROW_HEIGHT = 100;
const DEFAULT_DRAW_DISTANCE = 300;

/** Near the top, the rows that `overscan` cannot add above the viewport are added below it. */
function getRenderedIndexes(range: Range): number[] {
  const unusedCount = Math.max(0, range.overscan - range.startIndex);
  return defaultRangeExtractor({ ...range, endIndex: range.endIndex + unusedCount });
}

/** Renders on every scroll, so it receives `header` and `footer` as finished elements. */
function Scroller<Item>({
  items,
  getItemKey,
  renderItem,
  header,
  headerHeight,
  footer,
  empty,
  onEndReached,
  drawDistance = DEFAULT_DRAW_DISTANCE,
  listRef,
  selection,
  isFocusable,
}: VirtualListProps<Item> & { headerHeight: number }): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const typicalHeightRef = useRef<number>(undefined);
  const [cursor] = useState(createListCursor);
  const [assignSlots] = useState(createSlotAssigner);
  const keys = useMemo(() => items.map(getItemKey), [items, getItemKey]);
  // Rows outside the viewport are mounted in a later render than the first visible ones.
  const hasShownRows = useDeferredValue(items.length > 0, false);
  // eslint-disable-next-line react-hooks/incompatible-library -- Memoised rows receive only its stable `measureElement`.
  const virtualizer = useVirtualizer<HTMLDivElement, Element, string>({
    count: items.length,
    getItemKey: useCallback((index: number) => keys[index] ?? '', [keys]),
    getScrollElement: () => elementRef.current,
    estimateSize: () => typicalHeightRef.current ?? ESTIMATED_ROW_HEIGHT,
    initialRect: { width: 0, height: 4 * ESTIMATED_ROW_HEIGHT },
    overscan: hasShownRows ? Math.ceil(drawDistance / ESTIMATED_ROW_HEIGHT) : 0,
    rangeExtractor: getRenderedIndexes,
    scrollMargin: headerHeight,
    directDomUpdates: true,
    directDomUpdatesMode: 'position',
  });
  const rows = virtualizer.getVirtualItems();
  const slots = assignSlots(rows, {
    keys,
    isScrolling: virtualizer.isScrolling,
    focusedKey: cursor.store.getState().key,
  });

  // A row that has its estimated height moves no other row, which saves its frame a second layout.
  useEffect(() => {
    if (hasShownRows)
      typicalHeightRef.current ??= sortBy(virtualizer.getVirtualItems(), ['size'])[rows.length >> 1]?.size;
  });

  useImperativeHandle(listRef, () => ({
    scrollToTop: () => virtualizer.scrollToOffset(0),
    async scrollToRow(index) {
      await waitForPaint();
      const isInView = virtualizer.getOffsetForIndex(index)?.[1] === 'auto';
      if (index >= 0 && !isInView) virtualizer.scrollToIndex(index, { align: 'center' });
    },
  }));

  useLayoutEffect(() => {
    if (!elementRef.current) return;
    cursor.connectList(elementRef.current, {
      getKeys: () => keys,
      getVisibleRange: () => virtualizer.range ?? undefined,
      scrollToIndex: (index) => virtualizer.scrollToIndex(index, { align: 'center' }),
      selection,
    });
  });

  const { scrollOffset, scrollRect } = virtualizer;
  const remainingHeight = headerHeight + virtualizer.getTotalSize() - (scrollOffset ?? 0);
  const isNearEnd = remainingHeight <= (1 + END_REACHED_THRESHOLD) * (scrollRect?.height ?? 0);
  const isLastRowRendered = (rows.at(-1)?.index ?? -1) === items.length - 1;
  const handleEndReached = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) handleEndReached();
  }, [isNearEnd, items]);

  return (
    <div
      ref={elementRef}
      data-keyboard={'list' satisfies Marker}
      tabIndex={isFocusable ? 0 : undefined}
      onFocus={cursor.trackFocus}
      style={scrollerStyle}
    >
      {header}
      {items.length === 0 && <Box>{empty}</Box>}
      <div ref={virtualizer.containerRef} style={rowsStyle}>
        {slots.map(({ id, key, index }) => (
          <VirtualRow
            key={id}
            measureElement={virtualizer.measureElement}
            item={items[index] as Item}
            itemKey={key}
            index={index}
            cursor={cursor}
            renderItem={renderItem}
          />
        ))}
      </div>
      {/* Far outside the viewport, the next page's skeleton would animate on the main thread. */}
      {(isLastRowRendered || !onEndReached) && footer}
    </div>
  );
}

/**
 * A virtualised list with the screen's margins and a keyboard cursor. In a browser, FlashList forces a layout
 * on every render, and its recycled rows stay out of document order for a screen reader or the Tab key.
 */
export function VirtualList<Item>({ header, footer, ...props }: VirtualListProps<Item>): ReactNode {
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <Scroller
      {...props}
      headerHeight={header ? headerHeight : 0}
      header={
        header ? (
          <View style={styles.header} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        ) : null
      }
      footer={footer ? <Box style={styles.footer}>{footer}</Box> : null}
    />
  );
}

const scrollerStyle: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  // Anchoring the scroll position would hide rows that arrive at the top.
  overflowAnchor: 'none',
  contain: 'strict',
  willChange: 'scroll-position',
  padding: `0 ${sizes.screenMargin}px ${spacing.lg}px`,
};

const rowsStyle: CSSProperties = { position: 'relative' };

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
