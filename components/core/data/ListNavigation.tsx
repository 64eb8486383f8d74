import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ListCellProps, type ListNavigationProps, ROW_GAP } from './ListNavigationProps';

/** Only the web build has a keyboard cursor. */
export function ListNavigation<Item>({ children }: ListNavigationProps<Item>): ReactNode {
  return children;
}

export function ListCell({ children }: ListCellProps): ReactNode {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { paddingBottom: ROW_GAP },
});
