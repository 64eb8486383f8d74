import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Banner, Card, DetailRow, NoteBanner, Stack, Text } from '@/components/core';
import { DeliveryProgress } from '@/components/purchasing/DeliveryProgress';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatDate } from '@/lib/format';

function formatDateAndAuthor(instant: string, authorName: string | null): string {
  return compact([formatDate(instant), authorName]).join(' by ');
}

export function PurchaseOrderFacts({ order }: { order: PurchaseOrder }): ReactNode {
  const { today } = useBusinessClock();
  const formatAmount = useMoneyFormatter();
  const hasEveryCost = order.lines.every((line) => line.unitCost !== null);
  const facts = (
    <Stack gap="sm">
      <DetailRow isCompact label="Deliver to" value={order.locationName} />
      <DetailRow isCompact label="Expected" value={formatDate(order.expectedDate)} />
      <DetailRow
        isCompact
        label="Ordered"
        value={formatDateAndAuthor(order.createdAt, order.createdByName)}
      />
      {order.reference ? <DetailRow isCompact label="Reference" value={order.reference} /> : null}
      {order.totalCost ? (
        <DetailRow
          isCompact
          isTotal
          label={hasEveryCost ? 'Total' : 'Total of known costs'}
          value={formatAmount(order.totalCost)}
        />
      ) : null}
    </Stack>
  );
  return (
    <>
      {order.closedAt ? (
        <Banner
          tone="neutral"
          icon="lock"
          title={`Closed ${formatDateAndAuthor(order.closedAt, order.closedByName)}`}
          message={order.closingReason ?? 'Nothing more is expected.'}
        />
      ) : null}
      <Card footer={facts}>
        <Text variant="titleLarge">{order.supplier}</Text>
        <DeliveryProgress order={order} today={today} />
      </Card>
      {order.note ? <NoteBanner note={order.note} /> : null}
    </>
  );
}
