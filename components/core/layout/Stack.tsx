import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type SpacingToken } from '@/constants';

import { renderBox } from './Box';
import type { BoxProps } from './BoxProps';
import { unpositionedStyle } from './unpositionedStyle';

interface StackProps extends BoxProps {
  gap?: SpacingToken;
  padding?: SpacingToken;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the parent's remaining space. Inside a Row this also lets long text wrap. */
  isFlexible?: boolean;
  /** Keeps over half of a wrapping Row's width, so that a wide sibling moves to the next line. */
  hasMinWidth?: boolean;
}

function renderStack({
  gap = 'md',
  padding,
  align,
  justify,
  isFlexible,
  hasMinWidth,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return renderBox({
    ...viewProps,
    style: [
      unpositionedStyle,
      gapStyles[gap],
      padding && paddingStyles[padding],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      isFlexible && styles.flexible,
      hasMinWidth && styles.minWidth,
      style,
    ],
  });
}

export const Stack = renderStack;

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactNode {
  return renderStack({ ...stackProps, gap, align, style: [styles.row, canWrap && styles.wrap, style] });
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const paddingStyles = StyleSheet.create(mapValues(spacing, (padding) => ({ padding })));

const alignStyles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  minWidth: { minWidth: '55%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
