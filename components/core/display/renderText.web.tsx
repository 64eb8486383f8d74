import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { createStyleResolver } from '../layout/styleResolver.web';
import type { BaseTextProps } from './renderText';

/** The defaults of `Text`, at the top level and nested. */
const resolveStyle = createStyleResolver(
  'text',
  `:where(.text) {
    display: inline;
    box-sizing: border-box;
    margin: 0;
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

const styles = StyleSheet.create({ selectable: { userSelect: 'text' } });

/** A plain element, without the hooks and the context providers of `Text`. */
export function renderText({
  style,
  testID,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...elementProps
}: BaseTextProps): ReactNode {
  const Tag = elementProps.role === 'heading' ? (`h${elementProps['aria-level'] ?? 1}` as const) : 'div';
  return (
    <Tag
      {...elementProps}
      {...resolveStyle([
        numberOfLines && getLineLimitStyle(numberOfLines),
        style,
        selectable && styles.selectable,
      ])}
      dir="auto"
      data-testid={testID}
    />
  );
}
