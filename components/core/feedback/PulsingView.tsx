import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants';

const pulseAnimation = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 0.85 } },
  animationDuration: durationsMs.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function PulsingView({ style }: { style: ViewStyle }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && pulseAnimation]} />;
}
