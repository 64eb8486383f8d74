import { memo, type ReactNode } from 'react';

import { DashboardScreen } from '@/components/dashboard';

/** Memoised, because the first return to the tab that the app started on changes its route. */
export default memo(function DashboardRoute(): ReactNode {
  return <DashboardScreen />;
});
