import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants';

import { Box } from '../layout/Box';
import { type ContentColor, Text } from './Text';

interface DetailRowProps {
  label: string;
  /** A missing value shows a dash. */
  value?: string | number | null;
  color?: ContentColor;
  /** Replaces `value`, for example with a StatusChip. */
  children?: ReactNode;
  isTotal?: boolean;
  /** Drops the padding, for use inside a Card or Sheet. */
  isCompact?: boolean;
}

/** A label and its value. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value, color, children, isTotal, isCompact }: DetailRowProps): ReactNode {
  return (
    <Box style={[styles.row, !isCompact && styles.padded]}>
      <Text
        color={isTotal ? 'default' : 'muted'}
        weight={isTotal ? 'semiBold' : 'regular'}
        style={styles.text}
      >
        {label}
      </Text>
      {children ?? (
        <Text
          selectable
          isTabular={isTotal || typeof value === 'number'}
          variant={isTotal ? 'titleLarge' : 'bodyMedium'}
          weight={isTotal ? 'bold' : 'medium'}
          color={color ?? (isTotal ? 'accent' : 'default')}
          style={styles.text}
        >
          {value === 0 ? value : value || '–'}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
  },
  padded: { minHeight: sizes.touchTarget, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  text: { maxWidth: '100%' },
});
