import Constants from 'expo-constants';
import { z } from 'zod';

/** The value of `API_URL` when the app was built. */
export const { apiBaseUrl } = z.object({ apiBaseUrl: z.string() }).parse(Constants.expoConfig?.extra);
