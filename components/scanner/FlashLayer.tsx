import { memo, type ReactNode, useImperativeHandle, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { durationsMs } from '@/constants';

import type { FlashLayerProps } from './FlashLayerProps';

export const FlashLayer = memo(function FlashLayer({ color, testID, ref }: FlashLayerProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));
  useImperativeHandle(ref, () => ({
    fadeFromOpacity(initialOpacity) {
      opacity.setValue(initialOpacity);
      Animated.timing(opacity, {
        toValue: 0,
        duration: durationsMs.fade,
        easing: Easing.in(Easing.poly(4)),
        useNativeDriver: true,
      }).start();
    },
  }));
  return <Animated.View testID={testID} style={[styles.layer, { backgroundColor: color, opacity }]} />;
});

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
