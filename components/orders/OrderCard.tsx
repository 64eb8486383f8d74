import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { Card, CheckboxRow, Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses } from '@/constants';
import { isOrderOpen } from '@/domain/orders/editRules';
import type { OrderSummary } from '@/domain/orders/schemas';
import { formatDate, formatEnumLabel, formatMoney, formatWeekdayDate } from '@/lib/format';

import { getOrderFlags, methodAppearances, queuedDispatchFlag } from './orderAppearance';

interface OrderCardProps {
  order: OrderSummary;
  /** Receives the order's id. Pass a stable function, since the card is memoized. */
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
  isSelected?: boolean;
  /** When defined, the card is a checkbox that `onPress` toggles. */
  isChecked?: boolean;
  isDispatchQueued?: boolean;
}

export const OrderCard = memo(function OrderCard({
  order,
  onPress,
  onLongPress,
  isSelected,
  isChecked,
  isDispatchQueued,
}: OrderCardProps): ReactNode {
  const status = statuses.order[order.status];
  const numbers = compact([order.number, order.sourceNumber]).join(' · ');
  const flags = isDispatchQueued ? [queuedDispatchFlag] : getOrderFlags(order);
  const accessibleName = [numbers, order.customerName, ...[status, ...flags].map(({ label }) => label)].join(
    ', ',
  );
  const dueDate = isOrderOpen(order) && order.dueDate;
  const flagRow = (flags.length > 0 || dueDate) && (
    <Row gap="xs" canWrap>
      {flags.map((flag) => (
        <StatusChip key={flag.label} {...flag} />
      ))}
      {dueDate && <StatusChip label={`Due ${formatWeekdayDate(dueDate)}`} tone="neutral" icon="event" />}
    </Row>
  );

  if (isChecked !== undefined) {
    return (
      <CheckboxRow
        isCard
        aria-label={accessibleName}
        title={order.customerName}
        subtitle={numbers}
        trailing={<StatusChip {...status} />}
        isChecked={isChecked}
        onChange={() => onPress(order.id)}
      >
        {flagRow}
      </CheckboxRow>
    );
  }

  return (
    <Card
      isCompact
      aria-label={accessibleName}
      isSelected={isSelected}
      onPress={() => onPress(order.id)}
      onLongPress={onLongPress && (() => onLongPress(order.id))}
    >
      <Row align="start">
        <Stack isFlexible gap="none">
          <Text variant="titleMedium" numberOfLines={2}>
            {order.customerName}
          </Text>
          <Text color="subtle" isTabular>
            {numbers}
          </Text>
        </Stack>
        <StatusChip {...status} />
      </Row>
      {flagRow}
      <Row>
        <Stack isFlexible>
          <Text variant="bodySmall" color="muted">
            {[
              formatEnumLabel(order.channel),
              methodAppearances[order.fulfillmentMethod].label,
              formatDate(order.createdAt),
            ].join(' · ')}
          </Text>
        </Stack>
        <Text variant="titleSmall" isTabular>
          {formatMoney(order.total, order.currency)}
        </Text>
      </Row>
    </Card>
  );
});
