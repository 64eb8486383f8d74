import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, spacing } from '@/constants';

import { DragArea } from '../gestures/DragArea';
import type { DragListener } from '../gestures/DragAreaProps';
import { type BottomPanelProps, PanelHandle, usePanelStyles } from './BottomPanelParts';

const MIN_CLOSE_DISTANCE = 64;

function startSlide(element: unknown): void {
  if (!(element instanceof HTMLElement) || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  element.animate(
    { transform: ['translateY(100%)', 'none'] },
    { duration: durationsMs.sheet, easing: 'cubic-bezier(0.16, 1, 0.3, 1)' },
  );
}

/** Uses a Web Animation: the sheet library, Gesture Handler and Reanimated would add a fifth to the initial bundle. */
export function BottomPanel({
  isFullHeight,
  canDragToClose,
  onClose,
  children,
}: BottomPanelProps): ReactNode {
  const panelStyles = usePanelStyles();
  const insets = useSafeAreaInsets();
  const dragRef = useRef({ startY: 0, distance: 0 });
  const [offsetY, setOffsetY] = useState(0);

  const dragListener: DragListener = {
    onStart({ y }) {
      dragRef.current = { startY: y, distance: 0 };
    },
    onMove({ y }) {
      if (!canDragToClose) return;
      dragRef.current.distance = Math.max(0, y - dragRef.current.startY);
      setOffsetY(dragRef.current.distance);
    },
    onEnd() {
      setOffsetY(0);
      if (dragRef.current.distance >= MIN_CLOSE_DISTANCE) onClose();
    },
  };

  return (
    <View style={[panelStyles.container, styles.container]}>
      <View
        ref={startSlide}
        style={[panelStyles.sheet, styles.shrinking, isFullHeight && styles.growing, { top: offsetY }]}
      >
        <DragArea testID="sheet-handle" listener={dragListener}>
          <PanelHandle />
        </DragArea>
        <View
          tabIndex={-1}
          style={[styles.content, styles.shrinking, styles.growing, { paddingBottom: insets.bottom }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', paddingTop: spacing.huge },
  content: { outlineStyle: 'solid', outlineWidth: 0 },
  shrinking: { flexShrink: 1 },
  growing: { flexGrow: 1 },
});
