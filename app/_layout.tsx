import type { ReactNode } from 'react';

import { AppNavigator, AppProviders } from '@/components/shell/root';

export { CrashScreen as ErrorBoundary } from '@/components/shell/root';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AppNavigator />
    </AppProviders>
  );
}
