import { type ReactNode, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DragAreaProps } from './DragAreaProps';

/** Reports one pointer from press to release. A drag that starts here does not scroll. */
export function DragArea({ listener, testID, children }: DragAreaProps): ReactNode {
  // With no minimum distance the gesture activates before the scroll view can, which locks scrolling.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .withTestId(testID)
        .onBegin(listener.onStart)
        .onUpdate(listener.onMove)
        .onFinalize(listener.onEnd),
    [listener, testID],
  );
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
