import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { IconName } from '@/constants';

import { type ContentColor, useContentColorStyles } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the glyph is hidden from assistive technology, so its parent carries the name. */
export function Icon({ name, size = 24, color = 'subtle', style }: IconProps): ReactNode {
  const colorStyles = useContentColorStyles();
  return <MaterialIcons aria-hidden name={name} size={size} style={[colorStyles[color], style]} />;
}
