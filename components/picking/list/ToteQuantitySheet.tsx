import { useState, type ReactNode } from 'react';

import { ActionBar, Button, QuantityStepper, Sheet } from '@/components/core';
import { useStepRunner } from '@/components/orders/useStepRunner';
import type { PickItem, PickLine } from '@/domain/picking/schemas';
import type { PickFlow } from '@/hooks/picking/usePickFlow';
import { formatNumber } from '@/lib/format';
import { createPickEntry } from '@/lib/picking/pickScans';

interface ToteQuantitySheetProps {
  /** The line as it was when the sheet opened, with only the items that can be changed. */
  line: PickLine;
  flow: PickFlow;
  onClose: () => void;
}

/** Sets what each tote holds of one product: for no barcode, a large quantity or a correction. */
export function ToteQuantitySheet({ line, flow, onClose }: ToteQuantitySheetProps): ReactNode {
  const [typedQuantities, setTypedQuantities] = useState<Record<string, number>>({});
  const { runStep, isRunning } = useStepRunner();

  function getQty(item: PickItem): number {
    return typedQuantities[item.orderId] ?? item.qtyPicked + item.qtyToPick;
  }

  function setQty({ orderId }: PickItem, qty: number): void {
    setTypedQuantities((quantities) => ({ ...quantities, [orderId]: qty }));
  }

  function getErrorMessage(item: PickItem): string | undefined {
    if (Number.isNaN(getQty(item))) return 'Enter a whole number';
    const isExcessive = getQty(item) > Math.max(item.qty, item.qtyPicked);
    return isExcessive ? `Too many. This order needs ${formatNumber(item.qty)}.` : undefined;
  }

  async function saveQuantities(): Promise<void> {
    const entries = line.items
      .map((item) => createPickEntry(item, getQty(item) - item.qtyPicked))
      .filter((entry) => entry.qtyDelta !== 0);
    if (entries.length === 0 || (await flow.recordEntries(entries, `${line.product.name} entered by hand`)))
      onClose();
  }

  return (
    <Sheet
      isOpen
      title="How many are in the tote?"
      subtitle={line.product.name}
      hasUnsavedChanges={Object.keys(typedQuantities).length > 0}
      onClose={onClose}
      footer={
        <ActionBar>
          <Button
            label="Confirm"
            isDisabled={line.items.some(getErrorMessage)}
            isLoading={isRunning}
            onPress={() => runStep(saveQuantities)}
          />
        </ActionBar>
      }
    >
      {line.items.map((item) => (
        <QuantityStepper
          key={item.orderId}
          label={`Tote ${item.toteNumber}`}
          isLabelHidden={false}
          value={getQty(item)}
          max={item.qty}
          total={item.qty}
          errorMessage={getErrorMessage(item)}
          onChange={(qty) => setQty(item, qty)}
          onInvalidText={() => setQty(item, NaN)}
        />
      ))}
    </Sheet>
  );
}
