import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesProvider } from '@/context/ServicesProvider';

// An explicit context lets an entry point in another project root use the same routes.
const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
