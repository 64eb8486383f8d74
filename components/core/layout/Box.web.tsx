import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleResolver, VIEW_DECLARATIONS } from './styleResolver.web';

const resolveStyle = createStyleResolver('box', `:where(.box) { ${VIEW_DECLARATIONS} }`);

/** A box with nothing but a style needs none of the hooks and attribute mapping of `View`. */
export function Box(props: ViewProps): ReactNode {
  const { style, children, ...otherProps } = props;
  if (Object.keys(otherProps).length > 0) return <View {...props} />;
  return <div {...resolveStyle(style)}>{children}</div>;
}
