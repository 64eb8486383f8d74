import type { ReactNode } from 'react';

import { Icon, ProgressBar, Row, Stack, Text } from '@/components/core';
import { getOverdueDayCount, isAwaitingGoods } from '@/domain/purchasing/purchaseOrders';
import type { PurchaseOrderSummary } from '@/domain/purchasing/schemas';
import { formatCount, formatPartOfWhole, formatWeekdayDate } from '@/lib/format';

interface DeliveryProgressProps {
  order: PurchaseOrderSummary;
  today: string;
}

function DueDate({ order, today }: DeliveryProgressProps): ReactNode {
  const overdueDayCount = getOverdueDayCount(order, today);
  if (overdueDayCount > 0) {
    return (
      <Row gap="xs">
        <Icon name="error" size={16} color="danger" />
        <Text color="danger" weight="semiBold">{`${formatCount(overdueDayCount, 'day')} overdue`}</Text>
      </Row>
    );
  }
  if (order.expectedDate === today)
    return (
      <Text color="accent" weight="semiBold">
        Due today
      </Text>
    );
  return <Text color="muted">Due {formatWeekdayDate(order.expectedDate)}</Text>;
}

export function DeliveryProgress({ order, today }: DeliveryProgressProps): ReactNode {
  const { qtyOrdered, qtyReceived, qtyOutstanding } = order;
  return (
    <Stack gap="sm">
      <Row justify="between" canWrap>
        <Text color="subtle" isTabular>{`${formatPartOfWhole(qtyReceived, qtyOrdered)} received`}</Text>
        {isAwaitingGoods(order) && <DueDate order={order} today={today} />}
      </Row>
      <ProgressBar
        label="Received"
        value={qtyOrdered - qtyOutstanding}
        max={qtyOrdered}
        tone={order.status === 'closed' ? 'neutral' : undefined}
      />
    </Stack>
  );
}
