import { once } from 'es-toolkit';
import { Platform } from 'react-native';

import { registerDeviceSchema, type RegisterDevice } from '@/domain/notifications/schemas';

import { createId } from '../createId';
import { deviceStorage } from '../storage/deviceStorage';

const DEVICE_TOKEN_KEY = 'device-token';

const createDeviceToken = once(createId);

/** The token is random and made on first use, since no push vendor issues one. */
export async function describeDevice(): Promise<RegisterDevice> {
  const storedToken = await deviceStorage.getItem(DEVICE_TOKEN_KEY);
  const token = storedToken ?? createDeviceToken();
  if (!storedToken) await deviceStorage.setItem(DEVICE_TOKEN_KEY, token);
  return registerDeviceSchema.parse({ token, platform: Platform.OS });
}
