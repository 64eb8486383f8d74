import { memo, type ReactNode, useImperativeHandle, useRef } from 'react';

import { durationsMs } from '@/constants';

import type { FlashLayerProps } from './FlashLayerProps';

/** Uses a Web Animation, because `Animated` renders on the UI thread for every frame in a browser. */
export const FlashLayer = memo(function FlashLayer({ color, testID, ref }: FlashLayerProps): ReactNode {
  const layerRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    fadeFromOpacity(initialOpacity) {
      layerRef.current?.animate(
        { opacity: [initialOpacity, 0] },
        { duration: durationsMs.fade, easing: 'cubic-bezier(0.5, 0, 0.75, 0)' },
      );
    },
  }));
  return (
    <div
      ref={layerRef}
      data-testid={testID}
      style={{
        position: 'absolute',
        inset: 0,
        opacity: 0,
        pointerEvents: 'none',
        willChange: 'opacity',
        backgroundColor: color,
      }}
    />
  );
});
