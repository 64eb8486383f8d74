import type { ReactNode } from 'react';

import { DashboardScreen } from '@/components/dashboard';

export default function DashboardRoute(): ReactNode {
  return <DashboardScreen />;
}
