import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';
import { type NavigationProps, NavigationTabs } from './NavigationTab';

export function TabBar<Key extends string>(props: NavigationProps<Key>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Box role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <NavigationTabs {...props} tabStyle={styles.tab} />
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: 62 },
}));
