import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { CheckboxRow, IconButton, Row, StatusChip, Text } from '@/components/core';
import { formatWindow } from '@/components/deliveries/formatting';
import type { StatusAppearance } from '@/constants';
import type { UnplannedOrder } from '@/domain/planning/schemas';
import { formatBoxCount, formatWeekdayDate, joinDetails } from '@/lib/format';

import { getPositionChip } from '../positionChips';

interface UnplannedOrderRowProps {
  order: UnplannedOrder;
  /** The date being planned. */
  date: string;
  isChecked: boolean;
  onToggle: (orderId: string) => void;
  onSetPin: (order: UnplannedOrder) => void;
}

function getOrderChips(order: UnplannedOrder, date: string): StatusAppearance[] {
  const { dueDate, deliveryWindow, failedStopCount } = order;
  return compact<StatusAppearance | false | null>([
    failedStopCount > 0 && { label: `Attempt ${failedStopCount + 1}`, tone: 'danger', icon: 'replay' },
    dueDate !== null && {
      label: `Due ${formatWeekdayDate(dueDate)}`,
      tone: dueDate < date ? 'danger' : 'neutral',
      icon: 'event',
    },
    deliveryWindow && { label: formatWindow(deliveryWindow), tone: 'info', icon: 'schedule' },
    getPositionChip(order),
  ]);
}

export const UnplannedOrderRow = memo(function UnplannedOrderRow({
  order,
  date,
  isChecked,
  onToggle,
  onSetPin,
}: UnplannedOrderRowProps): ReactNode {
  const isPinUncertain = getPositionChip(order) !== null || order.failedStopCount > 0;
  return (
    <CheckboxRow
      isCard
      title={order.customerName}
      subtitle={order.address}
      isChecked={isChecked}
      action={
        isPinUncertain && (
          <IconButton
            icon="edit-location-alt"
            label={`Set pin for ${order.number}`}
            onPress={() => onSetPin(order)}
          />
        )
      }
      onChange={() => onToggle(order.id)}
    >
      <Row canWrap>
        <Text color="subtle" isTabular>
          {joinDetails([order.number, order.boxCount > 0 ? formatBoxCount(order.boxCount) : 'Not packed'])}
        </Text>
        {getOrderChips(order, date).map((chip) => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </Row>
    </CheckboxRow>
  );
});
