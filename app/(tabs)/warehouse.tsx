import type { ReactNode } from 'react';

import { WarehouseScreen } from '@/components/warehouse';

export default function WarehouseRoute(): ReactNode {
  return <WarehouseScreen />;
}
