import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type DimensionValue } from 'react-native';

import { radius, spacing } from '@/constants';
import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';
import { Stack } from '../layout/Stack';
import { PulsingView } from './PulsingView';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One pulsing shape, for a skeleton with its own layout. */
export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useAppTheme();
  return <PulsingView style={{ width, height, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {range(rowCount).map((index) => (
        <Box key={index} style={styles.row}>
          <SkeletonBlock width={38} height={38} borderRadius={radius.control} />
          <Stack isFlexible gap="sm">
            <SkeletonBlock width={index % 2 ? '55%' : '75%'} />
            <SkeletonBlock width="40%" height={12} />
          </Stack>
          <SkeletonBlock width={64} height={24} borderRadius={radius.pill} />
        </Box>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.tile,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
}));
