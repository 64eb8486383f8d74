import type { KeyboardEvent, MouseEvent, PointerEvent, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useAppTheme';

import { createStyleResolver, VIEW_DECLARATIONS } from '../layout/styleResolver.web';
import { detectLongPress } from './longPress.web';
import type { TouchableProps } from './TouchableProps';

const resolveStyle = createStyleResolver(
  'touchable',
  `:where(.touchable) {
    ${VIEW_DECLARATIONS}
    margin: 0;
    padding: 0;
    background: none no-repeat;
    touch-action: manipulation;
    -webkit-user-select: none;
    user-select: none;
  }
  .touchable:not([aria-disabled]) {
    cursor: pointer;
  }
  @media (hover: hover) {
    .touchable:not([aria-disabled]):hover {
      background-image: linear-gradient(var(--hover-color), var(--hover-color));
    }
  }
  .touchable:not([aria-disabled]):active {
    background-image: linear-gradient(var(--pressed-color), var(--pressed-color));
  }`,
);

/**
 * The base of every pressable: a role, press and hover feedback, and a keyboard focus ring. The browser draws
 * those states, for each of which `Pressable` would render again.
 */
export function Touchable({
  children,
  onPress,
  onPressIn,
  onLongPress,
  isDisabled,
  role = 'button',
  shortcut,
  tooltip,
  style,
  testID,
  ...ariaProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const isButton = role === 'button';
  const Tag = isButton ? 'button' : 'div';

  function handleClick(event: MouseEvent): void {
    event.stopPropagation();
    if (!isDisabled) onPress();
  }

  function handlePointerDown(event: PointerEvent): void {
    if (isDisabled || event.button !== 0) return;
    onPressIn?.();
    if (onLongPress) detectLongPress(event, onLongPress);
  }

  // Only a button element maps these keys to a click.
  function handleKeyDown(event: KeyboardEvent): void {
    if (isDisabled || event.defaultPrevented || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Tag
      {...ariaProps}
      {...(isButton ? { type: 'button', disabled: isDisabled } : { onKeyDown: handleKeyDown })}
      {...resolveStyle([styles.touchable, style])}
      role={role}
      title={tooltip}
      tabIndex={isDisabled ? -1 : 0}
      aria-disabled={isDisabled || undefined}
      data-keyboard={shortcut}
      data-testid={testID}
      onClick={handleClick}
      onPointerDown={handlePointerDown}
    >
      {children}
    </Tag>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The browser supplies the outline style on :focus-visible only.
  touchable: {
    overflow: 'hidden',
    outlineColor: colors.secondary,
    outlineWidth: 2,
    outlineOffset: -2,
    '--hover-color': colors.hover,
    '--pressed-color': colors.ripple,
  } as ViewStyle,
}));
