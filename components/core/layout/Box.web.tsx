import type { ReactNode } from 'react';

import type { Marker } from '@/lib/keyboard/markers';

import type { BoxProps } from './BoxProps';
import { createStyleResolver, VIEW_DECLARATIONS } from './styleResolver.web';

const resolveStyle = createStyleResolver('box', `:where(.box) { ${VIEW_DECLARATIONS} }`);

/** A plain element, without the hooks and the attribute mapping of `View`. */
export function renderBox({
  style,
  testID,
  dataSet,
  accessible,
  collapsable,
  ...elementProps
}: BoxProps & { dataSet?: { keyboard: Marker } }): ReactNode {
  return (
    <div {...elementProps} {...resolveStyle(style)} data-testid={testID} data-keyboard={dataSet?.keyboard} />
  );
}

export function Box(props: BoxProps): ReactNode {
  return renderBox(props);
}
