import { deviceStorage } from './deviceStorage';

// Browsers have no keychain, so secrets rely on the origin's isolation.

export function readSecret(key: string): Promise<string | null> {
  return deviceStorage.getItem(key);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? deviceStorage.multiRemove([key]) : deviceStorage.setItem(key, value);
}
