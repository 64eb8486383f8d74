import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/context/ServicesProvider';
import { deviceLocationService } from '@/lib/location/deviceLocationService';

const services: Services = { location: deviceLocationService };

registerRootComponent(() => <AppRoot services={services} />);
