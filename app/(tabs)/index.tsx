import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/shell';

export default function DashboardRoute(): ReactNode {
  return <ScreenLayout title="Dashboard" hasGlow />;
}
