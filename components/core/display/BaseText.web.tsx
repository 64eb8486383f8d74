import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { createStyleResolver } from '../layout/styleResolver.web';

/** The defaults of `Text`, at the top level and nested. */
const resolveStyle = createStyleResolver(
  'text',
  `:where(.text) {
    display: inline;
    box-sizing: border-box;
    border: 0 solid black;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  :where([dir='auto'] > .text) {
    text-align: inherit;
    white-space: inherit;
  }`,
);

const getLineLimitStyle = memoize((lineCount: number) => {
  const lineStyle =
    lineCount === 1
      ? { overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' }
      : { overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lineCount };
  return StyleSheet.create({
    text: { maxWidth: '100%', textOverflow: 'ellipsis', ...lineStyle } as TextStyle,
  }).text;
});

/** Text without a role or a handler needs none of the hooks and context providers of `Text`. */
export function BaseText(props: TextProps): ReactNode {
  const {
    style,
    children,
    numberOfLines,
    'aria-hidden': isHidden,
    allowFontScaling,
    maxFontSizeMultiplier,
    ...otherProps
  } = props;
  if (Object.keys(otherProps).length > 0) return <Text {...props} />;
  return (
    <div
      dir="auto"
      aria-hidden={isHidden}
      {...resolveStyle(numberOfLines ? [getLineLimitStyle(numberOfLines), style] : style)}
    >
      {children}
    </div>
  );
}
