import { memo, type ReactNode } from 'react';

import { Card, Row, Stack, StatusChip, Text } from '@/components/core';
import type { PurchaseOrderSummary } from '@/domain/purchasing/schemas';
import { useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { useDisplayedSummary } from '@/hooks/usePurchaseOrders';
import { formatCount } from '@/lib/format';
import { getDraftUnitCount } from '@/lib/purchasing/receiptDraft';

import { DeliveryProgress } from './DeliveryProgress';
import { PurchaseOrderChips } from './PurchaseOrderChips';

interface PurchaseOrderCardProps {
  order: PurchaseOrderSummary;
  today: string;
  isLocationShown: boolean;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

export const PurchaseOrderCard = memo(function PurchaseOrderCard({
  order: savedOrder,
  today,
  isLocationShown,
  isSelected,
  onSelect,
}: PurchaseOrderCardProps): ReactNode {
  const order = useDisplayedSummary(savedOrder);
  const draftUnitCount = useReceiptDraft(order.id, getDraftUnitCount);
  return (
    <Card isCompact isSelected={isSelected} onPress={() => onSelect(order.id)}>
      <Stack gap="xs">
        <Row align="start" gap="md" canWrap>
          <Stack isFlexible hasMinWidth>
            <Text variant="titleMedium">{order.supplier}</Text>
          </Stack>
          <Stack gap="xs" align="end">
            <PurchaseOrderChips order={order} />
          </Stack>
        </Row>
        <Text color="muted" isTabular>
          {`${order.number} · ${isLocationShown ? order.locationName : formatCount(order.lineCount, 'product')}`}
        </Text>
      </Stack>
      <DeliveryProgress order={order} today={today} />
      {draftUnitCount > 0 && (
        <Row>
          <StatusChip
            icon="qr-code-scanner"
            tone="warning"
            label={`Unfinished receipt: ${formatCount(draftUnitCount, 'unit')}`}
          />
        </Row>
      )}
    </Card>
  );
});
