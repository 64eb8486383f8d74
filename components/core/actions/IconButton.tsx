import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, type IconName, radius, sizes } from '@/constants';

import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Box } from '../layout/Box';
import { Touchable, type TouchableProps } from './Touchable';
import { type ButtonVariant, useButtonAppearance } from './useButtonAppearance';

interface IconButtonProps extends Pick<TouchableProps, 'shortcut'> {
  icon: IconName;
  /** The accessible name and the tooltip. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  badgeCount = 0,
  isDisabled,
  shortcut,
  ref,
}: IconButtonProps): ReactNode {
  const { containerStyle, contentStyle } = useButtonAppearance(variant);
  const content = (
    <>
      <Touchable
        aria-label={label}
        tooltip={label}
        onPress={onPress}
        shortcut={shortcut}
        isDisabled={isDisabled}
        style={[styles.button, containerStyle, isDisabled && styles.disabled]}
      >
        <Icon name={icon} style={variant !== 'text' && contentStyle} />
      </Touchable>
      <Badge count={badgeCount} style={styles.badge} />
    </>
  );
  return ref ? <View ref={ref}>{content}</View> : <Box>{content}</Box>;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
