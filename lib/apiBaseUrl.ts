import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

/** The value of `API_URL` when the app was built. */
export const { apiBaseUrl } = z.object({ apiBaseUrl: z.string() }).parse(Constants.expoConfig?.extra);

// Gradle and Xcode evaluate the app config again, possibly without the variable that `expo prebuild` checked.
if (Platform.OS !== 'web' && apiBaseUrl.startsWith('/'))
  throw new Error(`this phone build has the relative API_URL ${apiBaseUrl}; rebuild it with an absolute one`);
