import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/context/ServicesProvider';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';

import { createFakeLocationService } from './fakeLocationService';
import { createFakePushService, forwardConsolePushes } from './fakePushService';
import './lazyModules';

const fakePushService = createFakePushService();
forwardConsolePushes(apiBaseUrl, fakePushService);

const services: Services = {
  location: createFakeLocationService(apiBaseUrl, deviceLocationService),
  pushServices: [serverPushService, fakePushService],
};

registerRootComponent(() => <AppRoot services={services} />);
