import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, type IconName, radius, sizes, spacing } from '@/constants';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ButtonVariant, useButtonAppearance } from './useButtonAppearance';

export interface ButtonProps extends Pick<TouchableProps, 'shortcut'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { containerStyle, contentStyle } = useButtonAppearance(variant);
  // Compact buttons share wrapping rows, where a change of width would move the others under the finger.
  const isLabelCovered = isLoading && isCompact && !icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        containerStyle,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          color={contentStyle.color}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      ) : (
        icon && <Icon name={icon} size={20} style={contentStyle} />
      )}
      <Text
        variant={isCompact ? 'labelLarge' : 'titleMedium'}
        align="center"
        style={[styles.label, contentStyle, isLabelCovered && styles.coveredLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  coveredLabel: { opacity: 0 },
});
