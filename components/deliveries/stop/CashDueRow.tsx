import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/core';
import type { StopOrder } from '@/domain/deliveries/schemas';

import { formatCashDue } from '../formatting';

export function CashDueRow({ order }: { order: StopOrder }): ReactNode {
  const cashDue = formatCashDue(order);
  if (!cashDue) return null;
  return (
    <ListRow
      isCard
      icon="payments"
      tone="warning"
      title="Cash due"
      trailing={
        <Text variant="headlineSmall" color="accent" isTabular>
          {cashDue}
        </Text>
      }
    />
  );
}
