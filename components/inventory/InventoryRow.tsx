import { memo, type ReactNode } from 'react';

import { ListRow, Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses } from '@/constants';
import type { InventoryItem } from '@/domain/inventory/schemas';
import { formatNumber } from '@/lib/format';

import { ProductImage } from './ProductImage';

interface InventoryRowProps {
  item: InventoryItem;
  /** Says where the product is low. Null when it is low nowhere. */
  lowStockLabel: string | null;
  isQueued: boolean;
  isSelected: boolean;
  onSelect: (item: InventoryItem) => void;
}

export const InventoryRow = memo(function InventoryRow({
  item,
  lowStockLabel,
  isQueued,
  isSelected,
  onSelect,
}: InventoryRowProps): ReactNode {
  return (
    <ListRow
      isCard
      isSelected={isSelected}
      leading={<ProductImage imageUrl={item.imageUrl} />}
      title={item.name}
      subtitle={item.binCodes.length > 0 ? `${item.sku} · Bin\u00a0${item.binCodes.join(', ')}` : item.sku}
      trailing={
        <Stack gap="none" align="end">
          <Text
            variant="titleLarge"
            weight="bold"
            color={item.available > 0 ? 'default' : 'danger'}
            isTabular
          >
            {formatNumber(item.available)}
          </Text>
          <Text variant="bodySmall" color="muted">
            available
          </Text>
        </Stack>
      }
      onPress={() => onSelect(item)}
    >
      {(lowStockLabel !== null || isQueued) && (
        <Row canWrap>
          {lowStockLabel !== null && <StatusChip {...statuses.flag.lowStock} label={lowStockLabel} />}
          {isQueued && <StatusChip {...statuses.flag.queued} />}
        </Row>
      )}
    </ListRow>
  );
});
