import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type RefObject } from 'react';

import { waitForPaint } from '@/lib/waitForPaint';

import type { ListHandle } from './VirtualListProps';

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

/** `scrollToRow` jumps, because FlashList's `scrollToIndex` also renders two screens of rows on the way. */
export function useListHandle<Item>(
  listRef: RefObject<ListHandle | null> | undefined,
  flashListRef: RefObject<FlashListRef<Item> | null>,
): void {
  const targetIndexRef = useRef(0);
  useImperativeHandle(listRef, () => ({
    scrollToTop: () => flashListRef.current?.scrollToOffset({ offset: 0, animated: false }),
    async scrollToRow(index) {
      targetIndexRef.current = index;
      for (let attemptCount = 0; attemptCount < MAX_SCROLL_ATTEMPTS; attemptCount += 1) {
        await waitForPaint();
        if (!flashListRef.current || targetIndexRef.current !== index) return;
        centerRowIfHidden(flashListRef.current, index);
      }
    },
  }));
}
