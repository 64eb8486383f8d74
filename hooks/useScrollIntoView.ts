import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

import { waitForPaint } from '@/lib/waitForPaint';

/** The first jump uses estimated row heights, and the later ones correct it. */
const MAX_SCROLL_ATTEMPTS = 4;

function centerRowIfHidden<Item>(list: FlashListRef<Item>, rowIndex: number): void {
  const layout = list.getLayout(rowIndex);
  if (!layout) return;
  const rowOffset = list.getFirstItemOffset() + layout.y;
  const spareHeight = list.getWindowSize().height - layout.height;
  const distanceFromTop = rowOffset - list.getAbsoluteLastScrollOffset();
  if (distanceFromTop >= 0 && distanceFromTop <= spareHeight) return;
  list.scrollToOffset({ offset: Math.max(0, rowOffset - spareHeight / 2), animated: false });
}

/**
 * Returns a function that brings a row into view once the current frame has been painted. It jumps,
 * because FlashList's `scrollToIndex` also renders two screens of rows on the way.
 */
export function useScrollIntoView<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): (rowIndex: number) => Promise<void> {
  const targetIndexRef = useRef(0);
  return useCallback(
    async (rowIndex) => {
      targetIndexRef.current = rowIndex;
      for (let attemptCount = 0; attemptCount < MAX_SCROLL_ATTEMPTS; attemptCount += 1) {
        await waitForPaint();
        if (!listRef.current || targetIndexRef.current !== rowIndex) return;
        centerRowIfHidden(listRef.current, rowIndex);
      }
    },
    [listRef],
  );
}
