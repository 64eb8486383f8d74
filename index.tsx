import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Services } from '@/context/ServicesProvider';
import { preloadStartupData } from '@/hooks/useAppStartup';
import { loadFonts } from '@/lib/loadFonts';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';
import { startLatestRelease } from '@/lib/serviceWorker';

import { AppRoot } from './AppRoot';

const services: Services = { location: deviceLocationService, pushServices: [serverPushService] };

function registerApp(): void {
  registerRootComponent(() => <AppRoot services={services} />);
}

function startWebApp(): void {
  // The content security policy forbids `eval`, and Zod's check for it counts as a violation.
  z.config({ jitless: true });
  // A browser reads its storage without waiting, so an earlier render would only be repeated.
  void preloadStartupData().then(registerApp);
}

startLatestRelease(Platform.OS === 'web' ? startWebApp : registerApp);
// The fonts load while a browser checks for a release, and while a phone renders the root layout.
void loadFonts();
