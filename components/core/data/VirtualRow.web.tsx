import { type CSSProperties, memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { getFocusedElement } from '@/lib/keyboard/elements';
import { focusRow, type ListCursor } from '@/lib/keyboard/listCursor';

import { ROW_GAP, type VirtualListProps } from './VirtualListProps';

interface VirtualRowProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem'> {
  item: Item;
  itemKey: string;
  index: number;
  cursor: ListCursor;
  measureElement: (element: Element | null) => void;
}

function CursorBar(): ReactNode {
  const styles = useStyles();
  const elementRef = useRef<View & HTMLElement>(null);
  // The focus is lost when the row is unmounted or replaces its control, as on entering selection mode.
  useLayoutEffect(() => {
    const row = elementRef.current?.parentElement;
    if (row && getFocusedElement() === document.body) focusRow(row);
  });
  return <View ref={elementRef} testID="list-cursor" style={styles.cursor} />;
}

function UnmemoizedRow<Item>({
  item,
  itemKey,
  index,
  cursor,
  renderItem,
  measureElement,
}: VirtualRowProps<Item>): ReactNode {
  const hasCursor = useStore(cursor.store, ({ key, isShown }) => isShown && key === itemKey);
  return (
    // The callback changes with each render, so that a recycled element is measured for its new item.
    <div
      ref={(element) => measureElement(element)}
      data-index={index}
      data-row-key={itemKey}
      style={rowStyle}
    >
      {renderItem(item, index)}
      {hasCursor && <CursorBar />}
    </div>
  );
}

export const VirtualRow = memo(UnmemoizedRow) as typeof UnmemoizedRow;

const rowStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  contain: 'layout style',
  display: 'flex',
  flexDirection: 'column',
  paddingBottom: ROW_GAP,
  outline: 'none',
};

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: spacing.lg,
    bottom: spacing.lg + ROW_GAP,
    left: -spacing.md,
    width: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
  },
}));
