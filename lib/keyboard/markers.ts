import { Platform } from 'react-native';

/** A control that the shortcut of the same name presses. */
export type ControlMarker = 'filter' | 'create' | 'openMenu' | 'back' | 'dismiss';

export type Marker = ControlMarker | 'search' | 'formField' | 'screen' | 'actionBar' | 'menu' | 'list';

/** The props by which the web build's keyboard handling finds an element. */
export function getMarkerProps(marker: Marker | undefined): object | undefined {
  return Platform.OS === 'web' && marker ? { dataSet: { keyboard: marker } } : undefined;
}
