import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/context/ServicesProvider';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { deviceLocationService } from '@/lib/location/deviceLocationService';
import { serverPushService } from '@/lib/push/serverPushService';
// Metro's dev server bundles the target of an `import()` at its first call, which blocks that feature for
// seconds. These static imports put the modules in the initial bundle instead.
import '@/components/planner/PlannerScreen';
import '@/components/reports/chart/StackedBars';
import '@/domain/barcodes/parseBarcode';

import { createFakeLocationService } from './fakeLocationService';
import { createFakePushService, forwardConsolePushes } from './fakePushService';

const fakePushService = createFakePushService();
forwardConsolePushes(apiBaseUrl, fakePushService);

const services: Services = {
  location: createFakeLocationService(apiBaseUrl, deviceLocationService),
  pushServices: [serverPushService, fakePushService],
};

registerRootComponent(() => <AppRoot services={services} />);
