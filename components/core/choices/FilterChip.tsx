import type { ReactNode } from 'react';

import { DISABLED_OPACITY, type IconName, radius, sizes, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Touchable, type TouchableProps } from '../actions/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';

interface ChipProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'isDisabled' | 'onPress'
> {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

function Chip({ label, isSelected, icon, trailingIcon, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'subtle';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, touchableProps.isDisabled && styles.disabled]}
    >
      <Box style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="labelLarge" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Box>
    </Touchable>
  );
}

export function FilterChip({
  role = 'checkbox',
  icon,
  ...chipProps
}: Omit<ChipProps, 'trailingIcon'>): ReactNode {
  return (
    <Chip
      {...chipProps}
      role={role}
      aria-checked={chipProps.isSelected}
      icon={chipProps.isSelected ? 'check' : icon}
    />
  );
}

/** A filter in effect, which a press removes. */
export function ActiveFilterChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  return (
    <Chip
      aria-label={`Remove filter: ${label}`}
      label={label}
      isSelected
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth, dark: isDark }) => ({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth,
    borderColor: isDark ? colors.surfaceDisabled : colors.outlineVariant,
    backgroundColor: colors.elevation.level3,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.secondaryContainer },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
