import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type { Services } from '@/context/ServicesProvider';
import { deviceLocationService } from '@/lib/location/deviceLocationService';

import { AppRoot } from './AppRoot';

const services: Services = { location: deviceLocationService };

registerRootComponent(() => <AppRoot services={services} />);
