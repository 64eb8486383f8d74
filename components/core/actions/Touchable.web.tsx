import type { MouseEvent, ReactNode } from 'react';
import { Pressable, type PressableStateCallbackType, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/useAppTheme';
import { getMarkerProps } from '@/lib/keyboard/markers';

import type { TouchableProps } from './TouchableProps';

/** The base of every pressable: a role, press and hover feedback, and a keyboard focus ring. */
export function Touchable({
  children,
  onPress,
  onPressIn,
  isDisabled,
  role = 'button',
  shortcut,
  tooltip,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();

  // react-native-web maps Space to a press for the button role only.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  // react-native-web does not forward the `title` attribute.
  function handleMouseMove(event: MouseEvent<HTMLElement>): void {
    if (tooltip) event.currentTarget.title = tooltip;
  }

  return (
    <Pressable
      {...pressableProps}
      {...getMarkerProps(shortcut)}
      {...(role !== 'button' && { onKeyDown: handleKeyDown })}
      {...(tooltip && { onMouseMove: handleMouseMove })}
      role={role}
      disabled={isDisabled}
      // Pressable's own `onPressIn` is delayed by 50 ms.
      onPointerDown={onPressIn}
      onPress={() => onPress()}
      style={[styles.touchable, style]}
    >
      {({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => (
        <>
          {(pressed || hovered) && !isDisabled && (
            <View style={[styles.stateLayer, pressed && styles.pressed]} />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The browser supplies the outline style on :focus-visible only.
  touchable: { overflow: 'hidden', outlineColor: colors.secondary, outlineWidth: 2, outlineOffset: -2 },
  // Between the background and the children, including the unpositioned ones.
  stateLayer: {
    ...StyleSheet.absoluteFill,
    zIndex: -1,
    borderRadius: 'inherit',
    pointerEvents: 'none',
    backgroundColor: colors.hover,
  },
  pressed: { backgroundColor: colors.ripple },
}));
