import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

import type { ControlMarker } from '@/lib/keyboard/markers';

export interface TouchableProps extends Pick<
  AccessibilityProps,
  keyof AccessibilityProps & ('role' | `aria-${string}`)
> {
  children: ReactNode;
  onPress: () => void;
  /** Precedes `onPress`, for a prefetch. */
  onPressIn?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** The keyboard shortcut that presses it on the web. */
  shortcut?: ControlMarker;
  /** Shown on hover on the web, for a control without visible text. */
  tooltip?: string;
  'aria-current'?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
