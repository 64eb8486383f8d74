import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/core';
import { DISABLED_OPACITY, radius, sizes, type IconName } from '@/constants';

interface StopActionProps {
  icon: IconName;
  /** One word of `label`, shown under the icon. */
  caption: string;
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function StopAction({ icon, caption, label, isDisabled, onPress }: StopActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} />
      <Text variant="labelMedium" color="subtle">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.banner,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
