import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ControlMarker } from '@/lib/keyboard/markers';

import type { AriaProps } from '../layout/BoxProps';

export interface TouchableProps extends AriaProps {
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
