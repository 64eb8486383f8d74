import type { ReactNode } from 'react';

import { Button, Card, IconBox, Row, Stack, StatusChip, Text } from '@/components/core';
import { sumQty } from '@/domain/common/quantities';
import { getReversibleLines, matchReceiptLines } from '@/domain/purchasing/receipts';
import type { PurchaseOrder, Receipt } from '@/domain/purchasing/schemas';
import { usePermission } from '@/hooks/useSession';
import { formatCount, formatDateTime, formatNumber, joinDetails } from '@/lib/format';

const MAX_LISTED_LINE_COUNT = 20;

interface ReceiptCardProps {
  order: PurchaseOrder;
  receipt: Receipt;
  onReverse: (receipt: Receipt) => void;
}

export function ReceiptCard({ order, receipt, onReverse }: ReceiptCardProps): ReactNode {
  const canOperate = usePermission('warehouse.operate');
  const isReversal = receipt.reversedReceiptId !== null;
  const hasReversibleUnits = getReversibleLines(order, receipt.id).length > 0;
  const lines = matchReceiptLines(order, receipt.lines);
  const units = formatCount(Math.abs(sumQty(lines)), 'unit');
  const title = isReversal ? `${units} reversed` : `${units} into ${receipt.locationName}`;

  return (
    <Card isCompact aria-label={title}>
      <Row gap="md">
        <IconBox icon={isReversal ? 'undo' : 'move-to-inbox'} tone={isReversal ? 'warning' : 'success'} />
        <Stack gap="none" isFlexible>
          <Text variant="titleMedium" weight="semiBold">
            {title}
          </Text>
          <Text color="muted">
            {joinDetails([formatDateTime(receipt.occurredAt), receipt.createdByName])}
          </Text>
        </Stack>
      </Row>
      {receipt.reason ? <Text color="warning">{receipt.reason}</Text> : null}
      {lines.slice(0, MAX_LISTED_LINE_COUNT).map((line) => (
        <Row key={line.id} align="start" gap="md">
          <Stack isFlexible>
            <Text color="subtle">{line.name}</Text>
          </Stack>
          <Text weight="semiBold" isTabular>
            {formatNumber(line.qty)}
          </Text>
        </Row>
      ))}
      {lines.length > MAX_LISTED_LINE_COUNT && (
        <Text color="muted">And {formatCount(lines.length - MAX_LISTED_LINE_COUNT, 'more product')}</Text>
      )}
      {!isReversal && !hasReversibleUnits && (
        <Row>
          <StatusChip icon="undo" tone="neutral" label="Reversed" />
        </Row>
      )}
      {hasReversibleUnits && canOperate && (
        <Row justify="end">
          <Button
            variant="secondary"
            isCompact
            icon="undo"
            label="Reverse"
            onPress={() => onReverse(receipt)}
          />
        </Row>
      )}
    </Card>
  );
}
