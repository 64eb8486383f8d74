import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { durationsMs } from '@/constants';

function startPulse(element: unknown): void {
  if (!(element instanceof HTMLElement) || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  element.animate(
    { opacity: [0.35, 0.85] },
    { duration: durationsMs.pulse, direction: 'alternate', iterations: Infinity, easing: 'ease' },
  );
}

/** Uses a Web Animation, so that the first skeleton does not wait for Reanimated to be evaluated. */
export function PulsingView({ style }: { style: ViewStyle }): ReactNode {
  return <View ref={startPulse} style={style} />;
}
