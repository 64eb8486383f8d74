import type { ReactNode } from 'react';

import { radius, sizes, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Touchable } from '../actions/Touchable';
import { Badge } from '../display/Badge';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views of one screen. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Box role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="labelLarge" color={isSelected ? 'accent' : 'subtle'}>
              {option.label}
            </Text>
            <Badge count={option.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.panel + 3,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colors.elevation.level0,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.secondaryContainer },
}));
