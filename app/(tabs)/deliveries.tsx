import type { ReactNode } from 'react';

import { DeliveriesScreen } from '@/components/deliveries';

export default function DeliveriesRoute(): ReactNode {
  return <DeliveriesScreen />;
}
