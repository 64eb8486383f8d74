import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/shell';

export default function DeliveriesRoute(): ReactNode {
  return <ScreenLayout title="Deliveries" />;
}
