import type { AccessibilityProps, ViewProps } from 'react-native';

/** The props that a browser takes as attributes of the same name. */
export type AriaProps = Pick<AccessibilityProps, keyof AccessibilityProps & ('role' | `aria-${string}`)>;

export type BoxProps = AriaProps &
  Pick<ViewProps, 'children' | 'style' | 'testID' | 'accessible' | 'collapsable'>;
