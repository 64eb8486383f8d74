import { type ReactNode, useState } from 'react';
import {
  type AccessibilityProps,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';

export interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  'aria-current'?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of every pressable: a role, press and hover feedback, and a keyboard focus ring. */
export function Touchable({
  children,
  onPress,
  isDisabled,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);

  // react-native-web maps Space to a press for the button role only.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <TouchableRipple
      {...pressableProps}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.touchable, style]}
    >
      <>
        {isHovered && !isDisabled && <View style={styles.hoverLayer} />}
        {children}
      </>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchable: {
    backgroundColor: colors.elevation.level0,
    // The browser supplies the outline style on :focus-visible only.
    ...Platform.select({ web: { outlineColor: colors.secondary, outlineWidth: 2, outlineOffset: -2 } }),
  },
  hoverLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: colors.hover },
}));
