import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { AriaProps } from '../layout/BoxProps';

export interface BaseTextProps
  extends
    AriaProps,
    Pick<
      TextProps,
      | 'children'
      | 'style'
      | 'testID'
      | 'numberOfLines'
      | 'selectable'
      | 'allowFontScaling'
      | 'maxFontSizeMultiplier'
    > {
  'aria-level'?: 1 | 2 | 3;
}

/** React Native's `Text` without a ref or handlers, for the core components that style it. */
export function renderText(props: BaseTextProps): ReactNode {
  return <Text {...props} />;
}
