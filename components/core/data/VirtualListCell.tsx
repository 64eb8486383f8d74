import type { FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type Ref, type RefObject, use } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

type ListLayoutRef = RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>;

export const ListLayoutContext = createContext<ListLayoutRef>({ current: null });

/**
 * FlashList's cell container. Layout events are asynchronous, so one can arrive after the list has shrunk
 * below `index`. FlashList's `onLayout` would then throw "index out of bounds".
 */
export function VirtualListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number; ref: Ref<View> }): ReactNode {
  const listRef = use(ListLayoutContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (listRef.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
