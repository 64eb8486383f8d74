import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CheckboxRow, Row, StatusChip, Text } from '@/components/core';
import { spacing, statuses } from '@/constants';
import { isOrderOpen } from '@/domain/orders/editRules';
import type { OrderSummary } from '@/domain/orders/schemas';
import { prefetchOrder } from '@/hooks/useOrders';
import { formatDate, formatEnumLabel, formatMoney, formatWeekdayDate, joinDetails } from '@/lib/format';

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
  /** For a list of one customer's orders, where the order's number is the title. */
  isCustomerHidden?: boolean;
}

export const OrderCard = memo(function OrderCard({
  order,
  onPress,
  onLongPress,
  isSelected,
  isChecked,
  isDispatchQueued,
  isCustomerHidden,
}: OrderCardProps): ReactNode {
  const numbers = joinDetails([order.number, order.sourceNumber]);
  const chips = [
    statuses.order[order.status],
    ...(isDispatchQueued ? [queuedDispatchFlag] : getOrderFlags(order)),
  ];
  if (order.dueDate && isOrderOpen(order)) {
    chips.push({ label: `Due ${formatWeekdayDate(order.dueDate)}`, tone: 'neutral', icon: 'event' });
  }
  const customerName = isCustomerHidden ? null : order.customerName;
  const title = customerName ?? numbers;
  const details = joinDetails([!isCustomerHidden && numbers, formatDate(order.createdAt)]);
  const statusRow = (
    <Row gap="xs" canWrap>
      {/* Keyed by index, so that a recycled card reuses its chips. */}
      {chips.map((chip, index) => (
        <StatusChip key={index} {...chip} />
      ))}
      <Text variant="bodySmall" color="muted" style={styles.channel}>
        {`${formatEnumLabel(order.channel)} · ${methodAppearances[order.fulfillmentMethod].label}`}
      </Text>
    </Row>
  );

  if (isChecked !== undefined) {
    return (
      <CheckboxRow
        isCard
        testID={order.number}
        title={title}
        subtitle={details}
        isChecked={isChecked}
        onChange={() => onPress(order.id)}
      >
        {statusRow}
      </CheckboxRow>
    );
  }

  return (
    <Card
      isCompact
      testID={order.number}
      isSelected={isSelected}
      onPress={() => onPress(order.id)}
      onPressIn={() => void prefetchOrder(order.id)}
      onLongPress={onLongPress && (() => onLongPress(order.id))}
    >
      <Row gap="md" align="baseline" canWrap>
        <Text variant="titleMedium" numberOfLines={4} style={styles.title}>
          {title}
        </Text>
        <Text variant="titleSmall" isTabular>
          {formatMoney(order.total, order.currency)}
        </Text>
      </Row>
      <Text color="muted" style={styles.details}>
        {details}
      </Text>
      {statusRow}
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: '55%' },
  details: { marginTop: -spacing.sm },
  channel: { marginLeft: 'auto' },
});
