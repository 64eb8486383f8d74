import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Background tasks read the session while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key, options);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(key, options) : setItemAsync(key, value, options);
}
