import type { ReactNode } from 'react';

import { ScreenLayout } from '@/components/shell';

export default function WarehouseRoute(): ReactNode {
  return <ScreenLayout title="Warehouse" />;
}
