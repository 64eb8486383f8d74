import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/core';
import { radius, spacing } from '@/constants';
import { formatNumber } from '@/lib/format';

interface HeroFigureProps {
  value: number;
  /** The words that follow the number. */
  caption: string;
  onPress: () => void;
}

export function HeroFigure({ value, caption, onPress }: HeroFigureProps): ReactNode {
  return (
    <Touchable aria-label={`${formatNumber(value)} ${caption}`} onPress={onPress} style={styles.figure}>
      <Row align="baseline" canWrap isFlexible>
        <Text variant="headlineLarge" color="accent" style={styles.value}>
          {formatNumber(value)}
        </Text>
        <Text variant="bodyLarge" color="subtle">
          {caption}
        </Text>
      </Row>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  value: { fontSize: 48, lineHeight: 58, letterSpacing: -1 },
});
