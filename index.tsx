import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Services } from '@/context/ServicesProvider';
import { loadFonts } from '@/lib/loadFonts';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';
import { startLatestRelease } from '@/lib/serviceWorker';

import { AppRoot } from './AppRoot';

const services: Services = { location: deviceLocationService, pushServices: [serverPushService] };

// The fonts load while the root layout is evaluated and rendered.
void loadFonts();
// The content security policy forbids `eval`, and Zod's check for it counts as a violation.
if (Platform.OS === 'web') z.config({ jitless: true });
startLatestRelease(() => registerRootComponent(() => <AppRoot services={services} />));
