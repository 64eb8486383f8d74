import type { ReactNode } from 'react';

import { RequirePermission } from '@/components/shell';
import { StocktakeListScreen } from '@/components/stocktakes';

export default function StocktakeListRoute(): ReactNode {
  return (
    <RequirePermission permission="inventory.read">
      <StocktakeListScreen />
    </RequirePermission>
  );
}
