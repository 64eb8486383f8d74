import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/shell';

export default function OrdersRoute(): ReactNode {
  return <ScreenLayout title="Orders" />;
}
