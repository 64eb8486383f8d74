import { memo, type ReactNode } from 'react';

import { Icon, ListRow, Row, Stack, StatusChip, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import type { PickLine } from '@/domain/picking/schemas';
import { formatNumber, formatPartOfWhole } from '@/lib/format';
import { getQtyToPick } from '@/lib/picking/pickScans';

import { formatBin, toteStatuses } from '../pickingAppearance';

interface PickLineRowProps {
  line: PickLine;
  isCurrent: boolean;
  onPress?: (line: PickLine) => void;
}

export const PickLineRow = memo(function PickLineRow({
  line,
  isCurrent,
  onPress,
}: PickLineRowProps): ReactNode {
  const { product, qty, qtyPicked } = line;
  const missingQty = qty - qtyPicked - getQtyToPick(line);
  return (
    <ListRow
      isCard
      isSelected={isCurrent}
      leading={<ProductImage imageUrl={product.imageUrl} />}
      title={formatBin(line.binCode)}
      subtitle={product.name}
      trailing={
        <Stack gap="none" align="end">
          <Text variant="titleSmall" color="subtle" isTabular>
            {formatPartOfWhole(qtyPicked, qty)}
          </Text>
          {qtyPicked === qty && <Icon name="check-circle" color="success" />}
        </Stack>
      }
      onPress={onPress && (() => onPress(line))}
    >
      {missingQty > 0 && (
        <Row>
          <StatusChip {...toteStatuses.short} label={`${formatNumber(missingQty)} short`} />
        </Row>
      )}
    </ListRow>
  );
});
