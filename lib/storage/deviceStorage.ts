import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCacheStorage } from './cacheStorage';
import { createPriorityStorage } from './priorityStorage';

/** Copies of server data. */
export const cacheStorage = createCacheStorage(AsyncStorage);

/** The outbox, drafts and settings, which take space from the cache when the device has no more. */
export const deviceStorage = createPriorityStorage(AsyncStorage, cacheStorage.evictEntry);
