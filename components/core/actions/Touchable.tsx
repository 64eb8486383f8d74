import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { TouchableProps } from './TouchableProps';

export type { TouchableProps };

/** The base of every pressable: a role and press feedback. */
export function Touchable({
  children,
  onPress,
  isDisabled,
  role = 'button',
  shortcut,
  tooltip,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      {...pressableProps}
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      style={[{ backgroundColor: colors.elevation.level0 }, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
