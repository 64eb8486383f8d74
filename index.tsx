import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type { Services } from '@/context/ServicesProvider';
import { loadFonts } from '@/lib/loadFonts';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';
import { registerServiceWorker } from '@/lib/serviceWorker';

import { AppRoot } from './AppRoot';

const services: Services = { location: deviceLocationService, pushServices: [serverPushService] };

// The fonts load while the root layout is evaluated and rendered.
void loadFonts();
registerServiceWorker();
registerRootComponent(() => <AppRoot services={services} />);
