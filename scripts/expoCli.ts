import { createRequire } from 'node:module';

/** The Expo CLI's script, to be run with `process.execPath`. */
export const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network: no telemetry, version check or service discovery. */
export const expoOfflineEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
