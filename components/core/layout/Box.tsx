import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

/** A `View` without a ref, which is cheaper to render in a browser. */
export const Box: ComponentType<ViewProps> = View;
