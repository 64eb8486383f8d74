import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type { Services } from '@/context/ServicesProvider';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';

import { AppRoot } from './AppRoot';

const services: Services = { location: deviceLocationService, pushServices: [serverPushService] };

registerRootComponent(() => <AppRoot services={services} />);
