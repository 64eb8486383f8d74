import { memo, type ReactNode } from 'react';
import { type DimensionValue, Platform, StyleSheet } from 'react-native';

import { radius, spacing, type StatusAppearance } from '@/constants';

import { Box } from '../layout/Box';
import { unpositionedStyle } from '../layout/unpositionedStyle';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToneFillStyles } from './toneStyles';

export const StatusChip = memo(function StatusChip({ label, tone, icon }: StatusAppearance): ReactNode {
  const fillStyles = useToneFillStyles();
  const chip = (
    <Box style={[unpositionedStyle, styles.chip, fillStyles[tone]]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="labelMedium" color={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
  return Platform.OS === 'web' ? chip : <Box style={styles.container}>{chip}</Box>;
});

const styles = StyleSheet.create({
  // The row container, or `fit-content` in a browser, keeps the chip at its content width in a stretching column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    ...(Platform.OS === 'web'
      ? { width: 'fit-content' as DimensionValue, maxWidth: '100%' }
      : { flexShrink: 1 }),
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
