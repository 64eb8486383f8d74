import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow, Stack, Text } from '@/components/core';
import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatNumber, formatPartOfWhole, joinDetails } from '@/lib/format';

function describeDifference({ qtyOrdered, qtyReceived }: PurchaseOrderLine): {
  text: string;
  color: 'muted' | 'success' | 'warning';
} {
  if (qtyReceived === qtyOrdered) return { text: 'complete', color: 'success' };
  if (qtyReceived === 0) return { text: 'received', color: 'muted' };
  const difference = formatNumber(Math.abs(qtyReceived - qtyOrdered));
  return { text: `${difference} ${qtyReceived > qtyOrdered ? 'over' : 'short'}`, color: 'warning' };
}

export const OrderedLineRow = memo(function OrderedLineRow({ line }: { line: PurchaseOrderLine }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { text, color } = describeDifference(line);
  return (
    <ListRow
      isCard
      title={line.name}
      subtitle={joinDetails([line.sku, line.unitCost && formatAmount(line.unitCost)])}
      trailing={
        <Stack gap="none" align="end">
          <Text variant="titleSmall" isTabular>
            {formatPartOfWhole(line.qtyReceived, line.qtyOrdered)}
          </Text>
          <Text variant="bodySmall" color={color}>
            {text}
          </Text>
        </Stack>
      }
      onPress={() => router.push(`/product/${line.productId}`)}
    />
  );
});
