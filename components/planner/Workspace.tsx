import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isMapAvailable } from '@/components/map';
import { breakpoints, contentWidths, sizes, spacing } from '@/constants';

const THREE_COLUMN_WIDTH = 1_360;

interface WorkspaceProps {
  /** A pane receives the map when there is no room for it in a column of its own. */
  renderMainPane: (map: ReactNode) => ReactNode;
  renderOrdersPane?: (map: ReactNode) => ReactNode;
  renderMap: (isEmbedded: boolean) => ReactNode;
  /** Switches between the panes when they share a column. */
  segments?: ReactNode;
  isOrdersPaneActive?: boolean;
}

export function useColumnCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  if (width < breakpoints.desktop || !isMapAvailable()) return 1;
  return width < THREE_COLUMN_WIDTH ? 2 : 3;
}

/** Lays out one or two panes and a map in as many columns as fit. */
export function Workspace({
  renderMainPane,
  renderOrdersPane,
  renderMap,
  segments,
  isOrdersPaneActive,
}: WorkspaceProps): ReactNode {
  const columnCount = useColumnCount();
  const isColumnShared = columnCount < 3 && renderOrdersPane !== undefined;
  const renderFirstPane = isColumnShared && isOrdersPaneActive ? renderOrdersPane : renderMainPane;
  const hasOrdersColumn = columnCount === 3 && renderOrdersPane !== undefined;
  return (
    <View style={styles.workspace}>
      <View style={columnCount === 1 ? styles.onlyColumn : styles.mainColumn}>
        {isColumnShared && <View style={styles.segments}>{segments}</View>}
        {renderFirstPane(columnCount === 1 && renderMap(true))}
      </View>
      {columnCount > 1 && (
        <View style={[styles.mapColumn, !hasOrdersColumn && styles.lastColumn]}>{renderMap(false)}</View>
      )}
      {hasOrdersColumn && <View style={styles.ordersColumn}>{renderOrdersPane(null)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  onlyColumn: { flex: 1, maxWidth: contentWidths.content },
  mainColumn: { width: 400 },
  mapColumn: { flex: 1, paddingBottom: spacing.md },
  lastColumn: { paddingRight: sizes.screenMargin },
  ordersColumn: { width: 360 },
  segments: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
