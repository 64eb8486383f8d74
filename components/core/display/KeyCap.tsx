import type { ReactNode } from 'react';

import { radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Text } from './Text';

export function KeyCap({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="labelMedium" color="subtle" align="center" style={styles.keyCap}>
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keyCap: {
    minWidth: 24,
    paddingVertical: 4,
    paddingHorizontal: 7,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
