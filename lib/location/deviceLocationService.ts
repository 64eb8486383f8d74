import { withTimeout } from 'es-toolkit';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { LocationResult, LocationService } from './locationService';

const FIX_TIMEOUT_MS = 15_000;

async function getCurrentFix(): Promise<LocationResult> {
  try {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    // Without `maximumAge`, expo-location lets a browser return its previous fix.
    const positionOptions = { accuracy: Accuracy.High, maximumAge: 0 };
    const { coords } = await withTimeout(() => getCurrentPositionAsync(positionOptions), FIX_TIMEOUT_MS);
    return {
      status: 'available',
      fix: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
    };
  } catch {
    return { status: 'unavailable' };
  }
}

export const deviceLocationService: LocationService = { getCurrentFix };
