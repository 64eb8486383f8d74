import { once } from 'es-toolkit';
import { loadAsync } from 'expo-font';

import { fontAssets } from '@/constants/fonts';

import { logError } from './logError';

/** Never rejects: the system font replaces one that fails to load. */
export const loadFonts = once(() => loadAsync(fontAssets).catch(logError));
