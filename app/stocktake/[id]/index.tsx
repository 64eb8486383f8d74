import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequirePermission } from '@/components/shell';
import { StocktakeScreen } from '@/components/stocktakes';

export default function StocktakeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="inventory.read">
      <StocktakeScreen id={id} />
    </RequirePermission>
  );
}
