import { memo, type ReactNode, type RefObject } from 'react';

import { IconButton, ListRow, Row, StatusChip, Text } from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import type { StatusAppearance } from '@/constants';
import type { ProductReference } from '@/domain/inventory/schemas';
import type { ContentLine } from '@/domain/orders/boxContents';
import type { Order } from '@/domain/orders/schemas';
import { getPackDraft, usePackDraftFields } from '@/hooks/packing/usePackDraft';
import { formatNumber, joinDetails } from '@/lib/format';
import { getPackLine, type PackLine } from '@/lib/packing/packDraft';

export interface PackItemActions {
  editItem: (line: PackLine) => void;
  packUnit: (line: PackLine) => void;
}

interface PackItemRowProps {
  order: Order;
  item: ContentLine;
  product: ProductReference | undefined;
  isDisabled: boolean;
  actionsRef: RefObject<PackItemActions>;
}

function getLineChips({ qtyOrdered, qtyPacked, quantities }: PackLine): StatusAppearance[] {
  const boxChips = quantities.flatMap((qty, boxIndex): StatusAppearance[] =>
    qty > 0 && quantities.length > 1
      ? [{ label: `${formatNumber(qty)} in box ${boxIndex + 1}`, tone: 'neutral', icon: 'inventory-2' }]
      : [],
  );
  if (qtyPacked <= qtyOrdered) return boxChips;
  return [
    { label: `Take out ${formatNumber(qtyPacked - qtyOrdered)}`, tone: 'danger', icon: 'unarchive' },
    ...boxChips,
  ];
}

function LineCount({ line: { qtyOrdered, qtyPacked } }: { line: PackLine }): ReactNode {
  if (qtyPacked === qtyOrdered)
    return <StatusChip icon="check" tone="success" label={`All ${formatNumber(qtyPacked)}`} />;
  return (
    <Text
      aria-label={`${qtyPacked} of ${qtyOrdered} packed`}
      variant="titleLarge"
      color={qtyPacked > qtyOrdered ? 'danger' : 'default'}
      isTabular
    >
      {formatNumber(qtyPacked)}
      <Text variant="titleSmall" color="muted">{`/${formatNumber(qtyOrdered)}`}</Text>
    </Text>
  );
}

export const PackItemRow = memo(function PackItemRow({
  order,
  item,
  product,
  isDisabled,
  actionsRef,
}: PackItemRowProps): ReactNode {
  const { isSelected } = usePackDraftFields(order, ({ additions, boxCount, itemsByProductId }) => ({
    isSelected: additions.at(-1)?.productId === item.productId,
    // The inputs of `getPackLine`.
    boxCount,
    packedItem: itemsByProductId[item.productId],
  }));
  const line = getPackLine(item, getPackDraft(order));
  const { name, sku, qtyOrdered, qtyPacked } = line;
  const hasNoBarcode = product?.barcodes.length === 0;
  const chips = getLineChips(line);
  const subtitle = joinDetails([sku, hasNoBarcode && 'No\u00a0barcode']);
  return (
    <ListRow
      isCard
      testID={name}
      leading={<ProductImage imageUrl={product?.imageUrl ?? null} />}
      title={name}
      subtitle={subtitle}
      trailing={<LineCount line={line} />}
      action={
        hasNoBarcode &&
        qtyPacked < qtyOrdered && (
          <IconButton
            variant="secondary"
            icon="add"
            label={`Pack one ${name}`}
            onPress={() => actionsRef.current.packUnit(line)}
          />
        )
      }
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => actionsRef.current.editItem(line)}
    >
      {chips.length > 0 && (
        <Row canWrap>
          {chips.map((chip) => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
    </ListRow>
  );
});
