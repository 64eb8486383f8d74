import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

/** React Native's `Text`, for the core components that style it. */
export const BaseText: ComponentType<TextProps> = Text;
