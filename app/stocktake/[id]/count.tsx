import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequirePermission } from '@/components/shell';
import { StocktakeCountScreen } from '@/components/stocktakes';

export default function StocktakeCountRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="warehouse.operate">
      <StocktakeCountScreen id={id} />
    </RequirePermission>
  );
}
