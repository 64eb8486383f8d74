import { jest } from '@jest/globals';

import { missingStaticMembers } from '@/scripts/missingPhoneApis';

// Without the built-ins that Hermes lacks, a dependency that calls one fails here as it would on a phone.
delete Array.prototype.toSorted;
for (const [objectName, memberNames] of Object.entries(missingStaticMembers))
  for (const memberName of memberNames) delete globalThis[objectName][memberName];

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router installs this mock, which lacks functions that react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  class MapView extends View {
    animateToRegion = jest.fn();
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, UrlTile: View };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const stubLayout = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: stubLayout(844),
    measureFirstChildLayout: stubLayout(844),
    measureItemLayout: stubLayout(60),
  };
});
// React Native's XMLHttpRequest is native code, so requests go through the Node build of axios.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'loadbay', extra: { apiBaseUrl: globalThis.testApi.apiUrl } };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({ play: jest.fn(), seekTo: jest.fn() }),
}));
jest.mock('expo-camera', () => {
  const permission = { granted: true, status: 'granted', canAskAgain: true };
  const getPermission = async () => permission;
  return {
    CameraView: 'CameraView',
    useCameraPermissions: jest.fn(() => [permission, getPermission, getPermission]),
  };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// React Native's WebSocket is native code too. This one never connects, as on a network that blocks it.
globalThis.WebSocket = class extends EventTarget {
  close = jest.fn();
};
