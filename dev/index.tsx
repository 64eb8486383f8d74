import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/context/ServicesProvider';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { deviceLocationService } from '@/lib/location/deviceLocationService';

import { createFakeLocationService } from './fakeLocationService';

const services: Services = { location: createFakeLocationService(apiBaseUrl, deviceLocationService) };

registerRootComponent(() => <AppRoot services={services} />);
