import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, type IconName, radius, sizes } from '@/constants';

import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type ButtonVariant, useButtonAppearance } from './useButtonAppearance';

interface IconButtonProps extends Pick<TouchableProps, 'shortcut'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  badgeCount = 0,
  isDisabled,
  shortcut,
}: IconButtonProps): ReactNode {
  const { containerStyle, color } = useButtonAppearance(variant);
  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={onPress}
        shortcut={shortcut}
        isDisabled={isDisabled}
        style={[styles.button, containerStyle, isDisabled && styles.disabled]}
      >
        <Icon name={icon} style={variant !== 'text' && { color }} />
      </Touchable>
      <Badge count={badgeCount} style={styles.badge} />
    </View>
  );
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
