import { memo, type ReactNode } from 'react';

import { Card, Row, Stack, StatusChip, Text } from '@/components/core';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { formatDate } from '@/lib/format';

import { getReturnStatus, summarizeLines } from './returnAppearance';

interface ReturnCardProps {
  customerReturn: CustomerReturn;
  isQueued: boolean;
  isSelected: boolean;
  onPress: (id: string) => void;
}

export const ReturnCard = memo(function ReturnCard({
  customerReturn,
  isQueued,
  isSelected,
  onPress,
}: ReturnCardProps): ReactNode {
  const { id, number, orderNumber, customerName, reason, lines, createdAt } = customerReturn;
  const status = getReturnStatus(customerReturn, isQueued);
  return (
    <Card isCompact isSelected={isSelected} onPress={() => onPress(id)}>
      <Row align="start" canWrap>
        <Stack isFlexible hasMinWidth gap="none">
          <Text variant="titleMedium" numberOfLines={4}>
            {customerName}
          </Text>
          <Text color="subtle" isTabular>{`${number} · ${orderNumber}`}</Text>
        </Stack>
        <StatusChip {...status} />
      </Row>
      <Stack gap="xs">
        <Text numberOfLines={2}>{summarizeLines(lines)}</Text>
        <Text
          variant="bodySmall"
          color="muted"
          numberOfLines={1}
        >{`${formatDate(createdAt)} · ${reason}`}</Text>
      </Stack>
    </Card>
  );
});
