import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section, Timeline } from '@/components/core';
import { statuses } from '@/constants';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { formatDateTime, joinDetails } from '@/lib/format';

function formatCaption(instant: string, userName: string | null): string {
  return joinDetails([formatDateTime(instant), userName]);
}

export function ReturnFacts({ customerReturn }: { customerReturn: CustomerReturn }): ReactNode {
  const {
    status,
    orderId,
    orderNumber,

    reason,
    createdAt,
    createdByName,
    closedAt,
    closedByName,
  } = customerReturn;
  const events = compact([
    {
      ...statuses.return.open,
      key: 'open',
      title: 'Opened',
      caption: formatCaption(createdAt, createdByName),
    },
    closedAt !== null && {
      ...statuses.return[status],
      key: status,
      title: statuses.return[status].label,
      caption: formatCaption(closedAt, closedByName),
    },
  ]);
  return (
    <>
      <Section title="Details">
        <ListRow icon="chat-bubble-outline" tone="neutral" title="Reason" subtitle={reason} />
        <ListRow
          icon="receipt-long"
          title={`Order ${orderNumber}`}

          onPress={() => router.push(`/order/${orderId}`)}
        />
      </Section>
      <Section title="History" variant="padded">
        <Timeline items={events} />
      </Section>
    </>
  );
}
