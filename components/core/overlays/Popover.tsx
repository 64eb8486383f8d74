import { clamp } from 'es-toolkit';
import { type ReactNode, type RefObject, useLayoutEffect, useState } from 'react';
import {
  type LayoutRectangle,
  type ScaledSize,
  ScrollView,
  useWindowDimensions,
  type View,
  type ViewStyle,
} from 'react-native';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import type { OverlayProps } from './ModalLayer';
import { Overlay, Panel } from './Overlay';

const POPOVER_WIDTH = 340;
const WINDOW_MARGIN = spacing.md;

interface PopoverProps extends OverlayProps {
  /** The control that opened the popover. */
  anchorRef: RefObject<View | null>;
}

/** Aligns the right edges, below or above `anchor`, whichever side has more space. */
function getPositionStyle(anchor: LayoutRectangle, windowSize: ScaledSize): ViewStyle {
  const top = anchor.y + anchor.height + spacing.xs;
  const bottom = windowSize.height - anchor.y + spacing.xs;
  const maxLeft = windowSize.width - POPOVER_WIDTH - WINDOW_MARGIN;
  return {
    ...(top <= bottom ? { top } : { bottom }),
    left: clamp(anchor.x + anchor.width - POPOVER_WIDTH, WINDOW_MARGIN, maxLeft),
    maxHeight: windowSize.height - Math.min(top, bottom) - WINDOW_MARGIN,
  };
}

/** A modal panel beside its anchor, over an undimmed screen. It is open while it is mounted. */
export function Popover({ anchorRef, children, ...overlayProps }: PopoverProps): ReactNode {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [positionStyle, setPositionStyle] = useState<ViewStyle>(styles.unmeasured);
  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      setPositionStyle(getPositionStyle({ x, y, width, height }, windowSize)),
    );
  }, [anchorRef, windowSize]);

  return (
    <Overlay {...overlayProps} isDimmed={false}>
      <Panel style={[styles.panel, positionStyle]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    borderRadius: radius.banner,
    backgroundColor: colors.elevation.level3,
    boxShadow: `0 16px 40px -12px ${colors.backdrop}`,
  },
  unmeasured: { opacity: 0, pointerEvents: 'none' },
  content: { paddingVertical: spacing.sm },
}));
