import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BoxProps } from './BoxProps';

/** For a component that only styles a box, and is so common that one more fiber per instance matters. */
export function renderBox(props: BoxProps): ReactNode {
  return <View {...props} />;
}

/** A `View` without a ref or handlers, which is cheaper to render in a browser. */
export function Box(props: BoxProps): ReactNode {
  return renderBox(props);
}
