import { Platform, StyleSheet, type TextStyle } from 'react-native';

/**
 * react-native-web positions every element, which gives each a layer that the browser paints and hit-tests on its
 * own. An element with this style has none: it is no containing block, and positioned siblings paint above it.
 */
export const unpositionedStyle =
  Platform.OS === 'web' &&
  StyleSheet.create({ element: { position: 'static', zIndex: 'auto' as unknown as TextStyle['zIndex'] } })
    .element;
