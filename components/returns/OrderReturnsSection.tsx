import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section, StatusChip, Text } from '@/components/core';
import type { OrderSummary } from '@/domain/orders/schemas';
import { useOrderReturns, useQueuedCheckIns } from '@/hooks/useReturns';
import { usePermission } from '@/hooks/useSession';
import { formatDate } from '@/lib/format';

import { getReturnHref, getReturnStatus, summarizeLines } from './returnAppearance';

/** Renders nothing for an order without returns. */
export function OrderReturnsSection({ order }: { order: Pick<OrderSummary, 'id' | 'status'> }): ReactNode {
  const canHaveReturns = order.status === 'delivered' || order.status === 'returned';
  const returns = useOrderReturns(canHaveReturns ? order.id : null).data?.items ?? [];
  const queuedCheckIns = useQueuedCheckIns();
  const canOpenReturns = usePermission('warehouse.operate');

  if (returns.length === 0) return null;
  return (
    <Section title="Returns">
      {returns.map((item) => (
        <ListRow
          key={item.id}
          title={item.number}
          subtitle={formatDate(item.closedAt ?? item.createdAt)}
          trailing={<StatusChip {...getReturnStatus(item, queuedCheckIns.has(item.id))} />}
          onPress={canOpenReturns ? () => router.push(getReturnHref(item.id)) : undefined}
        >
          <Text color="subtle">{`${summarizeLines(item.lines)} · ${item.reason}`}</Text>
        </ListRow>
      ))}
    </Section>
  );
}
