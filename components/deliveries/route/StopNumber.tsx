import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core';
import { useToneFillStyles } from '@/components/core/display/toneStyles';
import { radius, spacing, statuses } from '@/constants';
import type { Stop } from '@/domain/deliveries/schemas';

export function StopNumber({ stop }: { stop: Pick<Stop, 'seq' | 'status'> }): ReactNode {
  const fillStyles = useToneFillStyles();
  const { tone } = statuses.stop[stop.status];
  return (
    <View style={[styles.circle, fillStyles[tone]]}>
      <Text variant="titleMedium" color={tone} isTabular>
        {stop.seq}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
