import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Logo } from '../display/Logo';
import { Box } from '../layout/Box';
import { type NavigationProps, NavigationTabs } from './NavigationTab';

export function NavigationRail<Key extends string>({
  footer,
  ...props
}: NavigationProps<Key> & { footer?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Box style={[styles.rail, { paddingTop: insets.top + spacing.lg }]}>
      <Logo size={40} />
      <Box role="tablist" aria-label="Main" aria-orientation="vertical" style={styles.tabs}>
        <NavigationTabs {...props} tabStyle={styles.tab} />
      </Box>
      <Box style={styles.footer}>{footer}</Box>
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  rail: {
    alignItems: 'center',
    gap: spacing.xxl,
    width: 96,
    paddingBottom: spacing.lg,
    borderRightWidth: borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  tabs: { flexGrow: 1, alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: 6 },
  footer: { gap: spacing.sm },
  tab: { minHeight: sizes.row },
}));
