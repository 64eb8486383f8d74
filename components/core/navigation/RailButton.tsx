import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, maxFontScales, radius, sizes, spacing } from '@/constants';

import { Touchable } from '../actions/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface RailButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An action in NavigationRail, drawn like an inactive tab. */
export function RailButton({ icon, label, onPress }: RailButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="subtle" />
      <Text
        variant="labelMedium"
        color="subtle"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.navigation}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 84,
    minHeight: sizes.row,
    borderRadius: radius.banner,
  },
});
