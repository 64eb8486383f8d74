import type { ReactNode } from 'react';

import { SkuMappingScreen } from '@/components/imports/skuMapping';
import { RequirePermission } from '@/components/shell';

export default function SkuMappingRoute(): ReactNode {
  return (
    <RequirePermission permission="orders.manage">
      <SkuMappingScreen />
    </RequirePermission>
  );
}
