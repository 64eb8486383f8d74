import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/core';
import { radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { BADGE_SIZE, DOT_SIZE, type MapMarker } from './MapCanvasProps';

type MarkerAppearance = Pick<MapMarker, 'color' | 'text' | 'icon' | 'isSelected'>;

export function isBadge({ text, icon }: MarkerAppearance): boolean {
  return text !== undefined || icon !== undefined;
}

export function MarkerBadge(marker: MarkerAppearance): ReactNode {
  const styles = useStyles();
  const { color, text, icon, isSelected } = marker;
  return (
    <View
      style={[
        styles.dot,
        isBadge(marker) && styles.badge,
        isSelected && styles.selected,
        { backgroundColor: color },
      ]}
    >
      {icon && <Icon name={icon} size={16} style={styles.content} />}
      {text !== undefined && (
        <Text variant="labelMedium" weight="bold" isTabular allowFontScaling={false} style={styles.content}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DOT_SIZE + 4,
    height: DOT_SIZE + 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
  badge: { minWidth: BADGE_SIZE, height: BADGE_SIZE, paddingHorizontal: 2 },
  selected: { minWidth: BADGE_SIZE + 8, height: BADGE_SIZE + 8 },
  content: { color: colors.background },
}));
