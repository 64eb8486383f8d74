import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useAppTheme';
import { useBreakpoints } from '@/hooks/useBreakpoints';

import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';

interface SplitViewProps {
  /** A whole screen. It is the only pane below the desktop breakpoint. */
  list: ReactNode;
  /** The selected record's screen, keyed by its id; nothing while there is no selection. */
  detail: ReactNode;
  placeholder: EmptyStateProps;
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useBreakpoints();
  return (
    <View style={styles.container}>
      <View style={isDesktop ? styles.listPane : styles.fill}>{list}</View>
      {isDesktop && (
        <View role="region" aria-label="Details" style={styles.fill}>
          {detail || <EmptyState {...placeholder} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: 420, borderRightWidth: borderWidth, borderColor: colors.outlineVariant },
  fill: { flex: 1 },
}));
