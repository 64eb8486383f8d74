import { clamp } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DragArea, type DragListener, type DragPoint, Text } from '@/components/core';
import { fixedColors, radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

const PAD_HEIGHT = 240;
const MIN_SEGMENT_LENGTH = 2;

export const inkProps = {
  fill: 'none',
  stroke: fixedColors.ink,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SignaturePadProps {
  svgPath: string;
  /** Receives the path data of each finished stroke. Must be a stable function. */
  onStrokeEnd: (strokePath: string) => void;
}

function createStrokeListener(
  padWidth: number,
  onStrokeChange: (strokePath: string) => void,
  onStrokeEnd: (strokePath: string) => void,
): DragListener {
  const stroke = { path: '', x: 0, y: 0 };

  function extendStroke(pointer: DragPoint): void {
    const x = Math.round(clamp(pointer.x, 0, padWidth));
    const y = Math.round(clamp(pointer.y, 0, PAD_HEIGHT));
    if (stroke.path && Math.hypot(x - stroke.x, y - stroke.y) < MIN_SEGMENT_LENGTH) return;
    // The zero-length first segment draws the dot of an "i".
    Object.assign(stroke, { path: `${stroke.path || `M${x} ${y}`}L${x} ${y}`, x, y });
    onStrokeChange(stroke.path);
  }

  function finishStroke(): void {
    onStrokeEnd(stroke.path);
    stroke.path = '';
    onStrokeChange('');
    // Dismissing it earlier would move the pad under the finger.
    Keyboard.dismiss();
  }

  return { onStart: extendStroke, onMove: extendStroke, onEnd: finishStroke };
}

export function SignaturePad({ svgPath, onStrokeEnd }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(Infinity);
  const [strokePath, setStrokePath] = useState('');
  const strokeListener = useMemo(
    () => createStrokeListener(padWidth, setStrokePath, onStrokeEnd),
    [padWidth, onStrokeEnd],
  );

  return (
    <DragArea testID="signature-gesture" listener={strokeListener}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <Text style={styles.prompt}>Sign here</Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={svgPath} {...inkProps} />
          <Path d={strokePath} {...inkProps} />
        </Svg>
      </View>
    </DragArea>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  pad: {
    justifyContent: 'flex-end',
    height: PAD_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: fixedColors.white,
  },
  baseline: {
    margin: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: fixedColors.inkMuted,
  },
  prompt: { color: fixedColors.inkMuted },
}));
