import { isEqual, sum } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button, QuantityStepper, Row, Sheet, Text } from '@/components/core';
import { MAX_BOX_COUNT } from '@/domain/orders/requests';
import type { Order } from '@/domain/orders/schemas';
import { getPackDraft } from '@/hooks/packing/usePackDraft';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { formatNumber, formatPartOfWhole } from '@/lib/format';
import { distributeUnits, type PackLine } from '@/lib/packing/packDraft';

interface ItemQuantitySheetProps {
  order: Order;
  line: PackLine;
  onSave: PackFlow['saveQuantities'];
  onClose: () => void;
}

/** Sets a product's quantity per box: to pack it without scans, move it or take it out. */
export function ItemQuantitySheet({ order, line, onSave, onClose }: ItemQuantitySheetProps): ReactNode {
  const { name, sku, qtyOrdered } = line;
  const { boxIndex } = getPackDraft(order);
  const [quantities, setQuantities] = useState(line.quantities);
  const remainingQty = qtyOrdered - sum(quantities);
  const isChanged = !isEqual(quantities, line.quantities);

  function saveQuantities(nextQuantities: number[]): void {
    onClose();
    onSave(order, line, nextQuantities);
  }

  const footer = (
    <ActionBar hint={remainingQty < 0 ? `${formatNumber(-remainingQty)} too many for this order` : null}>
      {!isChanged && remainingQty > 0 ? (
        <Button
          label={`Pack ${formatNumber(remainingQty)} in box ${boxIndex + 1}`}
          onPress={() =>
            saveQuantities(quantities.map((qty, index) => (index === boxIndex ? qty + remainingQty : qty)))
          }
        />
      ) : (
        <Button label="Save" isDisabled={remainingQty < 0} onPress={() => saveQuantities(quantities)} />
      )}
    </ActionBar>
  );

  return (
    <Sheet
      isOpen
      title={name}
      subtitle={`${sku} · ${formatPartOfWhole(sum(quantities), qtyOrdered)} packed`}
      hasUnsavedChanges={isChanged}
      footer={footer}
      onClose={onClose}
    >
      {quantities.map((qty, index) => (
        <Row key={index} justify="between" canWrap>
          <Text variant="titleMedium">Box {index + 1}</Text>
          <QuantityStepper
            label={`Quantity in box ${index + 1}`}
            value={qty}
            max={Math.max(qtyOrdered, line.quantities[index] ?? 0)}
            onChange={(value) => setQuantities(distributeUnits(quantities, index, value, qtyOrdered))}
          />
        </Row>
      ))}
      {quantities.length < MAX_BOX_COUNT && qtyOrdered > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label="Another box"
          onPress={() => setQuantities([...quantities, 0])}
        />
      )}
      {remainingQty === 0 && quantities.length > 1 && (
        <Text variant="bodySmall" color="muted">
          Adding to one box moves the items from the others.
        </Text>
      )}
    </Sheet>
  );
}
