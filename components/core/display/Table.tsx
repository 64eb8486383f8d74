import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Text } from './Text';

export interface TableColumn<Item> {
  title: string;
  /** A string or number gets the table's text style. */
  renderCell: (item: Item) => ReactNode;
  isNumeric?: boolean;
  minWidth?: number;
}

interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
}

function getColumnWidth<Item>({ minWidth, isNumeric }: TableColumn<Item>): number {
  return minWidth ?? (isNumeric ? 88 : 128);
}

/** A short table for a Section. It scrolls sideways when its columns do not fit, and is not virtualised. */
export function Table<Item>({ label, columns, items }: TableProps<Item>): ReactNode {
  const styles = useStyles();
  const cellStyles = columns.map((column): ViewStyle => ({
    flex: getColumnWidth(column),
    alignItems: column.isNumeric ? 'flex-end' : 'stretch',
  }));
  const minWidth = sumBy(columns, getColumnWidth);

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.content, { width: minWidth }]}>
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.row}>
          {columns.map(({ title, isNumeric }, columnIndex) => (
            <View key={columnIndex} role="columnheader" style={cellStyles[columnIndex]}>
              <Text variant="labelMedium" color="muted" align={isNumeric ? 'right' : undefined}>
                {title}
              </Text>
            </View>
          ))}
        </View>
        {items.map((item, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, styles.bodyRow]}>
            {columns.map(({ renderCell, isNumeric }, columnIndex) => {
              const content = renderCell(item);
              return (
                <View key={columnIndex} role="cell" style={cellStyles[columnIndex]}>
                  {typeof content === 'object' ? content : <Text isTabular={isNumeric}>{content}</Text>}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  table: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bodyRow: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
