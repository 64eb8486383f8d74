import { createContext, type ReactNode, use, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { getFocusedElement } from '@/lib/keyboard/elements';
import { createListCursor, focusRow } from '@/lib/keyboard/listCursor';
import { getMarkerProps } from '@/lib/keyboard/markers';

import { type ListCellProps, type ListNavigationProps, ROW_GAP } from './ListNavigationProps';

const CursorContext = createContext(createListCursor());

/** Gives a list the cursor that the keyboard shortcuts move. */
export function ListNavigation<Item>({
  items,
  getItemKey,
  listRef,
  selection,
  children,
}: ListNavigationProps<Item>): ReactNode {
  const styles = useStyles();
  const elementRef = useRef<View & HTMLElement>(null);
  const [cursor] = useState(createListCursor);

  useLayoutEffect(() => {
    if (!elementRef.current) return;
    cursor.connectList(elementRef.current, {
      getKeys: () => items.map(getItemKey),
      getVisibleRange: () => listRef.current?.computeVisibleIndices(),
      scrollToIndex: (index) =>
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
      selection,
    });
  });

  return (
    <View ref={elementRef} {...getMarkerProps('list')} onFocus={cursor.trackFocus} style={styles.list}>
      <CursorContext value={cursor}>{children}</CursorContext>
    </View>
  );
}

export function ListCell({ itemKey, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  const elementRef = useRef<View & HTMLElement>(null);
  const previousKeyRef = useRef(itemKey);
  const hasCursor = useStore(use(CursorContext).store, ({ key, isShown }) => isShown && key === itemKey);

  // A cell that is recycled for another item must not keep the focus.
  useLayoutEffect(() => {
    if (previousKeyRef.current !== itemKey && elementRef.current?.contains(document.activeElement))
      getFocusedElement().blur();
    previousKeyRef.current = itemKey;
  }, [itemKey]);

  // The focus is also lost when a row replaces its control, as on entering selection mode.
  useLayoutEffect(() => {
    if (hasCursor && elementRef.current && getFocusedElement() === document.body)
      focusRow(elementRef.current);
  });

  return (
    <View ref={elementRef} {...{ dataSet: { rowKey: itemKey } }} style={styles.cell}>
      {children}
      {hasCursor && <View testID="list-cursor" style={styles.cursor} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  cell: { paddingBottom: ROW_GAP, outlineStyle: 'solid', outlineWidth: 0 },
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
