import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** On Android, react-native-maps draws through Google's SDK, which crashes in a build without an API key. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
