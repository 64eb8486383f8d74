import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

export const HANDLE_HEIGHT = 24;

export interface BottomPanelProps {
  isFullHeight: boolean;
  canDragToClose: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function PanelHandle(): ReactNode {
  const styles = usePanelStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

export const usePanelStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.elevation.level2,
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: HANDLE_HEIGHT },
  indicator: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.secondary },
}));
