import { memo, type ReactNode } from 'react';

import { Card, Icon, Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses, type StatusAppearance } from '@/constants';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { usePackagingScans } from '@/hooks/dispatch/usePackagingScans';
import { formatBoxCount, formatWeekdayDate } from '@/lib/format';

import { describeHandover, formatOrderNumbers } from './orderTexts';

interface ReadyOrderCardProps {
  order: DispatchOrder;
  isQueued?: boolean;
  isSelected?: boolean;
  onSelect: (id: string) => void;
}

export const ReadyOrderCard = memo(function ReadyOrderCard({
  order,
  isQueued,
  isSelected,
  onSelect,
}: ReadyOrderCardProps): ReactNode {
  const scanned = usePackagingScans('dispatch', order);
  const isStarted = scanned.boxMarks.length > 0 || scanned.trackingNo !== null;
  const boxCountText = formatBoxCount(order.boxMarks.length);
  const handover = describeHandover(order);
  const progressChip: StatusAppearance = isStarted
    ? { icon: 'qr-code-scanner', tone: 'warning', label: `${scanned.boxMarks.length}/${boxCountText}` }
    : { icon: 'inventory-2', tone: 'info', label: boxCountText };
  const unsentChip = order.needsReview ? statuses.flag.needsReview : progressChip;

  return (
    <Card isCompact isSelected={isSelected} onPress={() => onSelect(order.id)}>
      <Row align="start" gap="md" canWrap>
        <Stack gap="xs" isFlexible hasMinWidth>
          <Text variant="titleMedium" numberOfLines={4}>
            {order.customerName}
          </Text>
          <Text color="subtle">{formatOrderNumbers(order)}</Text>
        </Stack>
        <StatusChip {...(isQueued ? statuses.flag.queued : unsentChip)} />
      </Row>
      <Row>
        <Icon name={handover.icon} size={16} color="muted" />
        <Stack isFlexible>
          <Text color="muted">{handover.text}</Text>
        </Stack>
        {order.dueDate ? <Text color="muted">Due {formatWeekdayDate(order.dueDate)}</Text> : null}
      </Row>
    </Card>
  );
});
