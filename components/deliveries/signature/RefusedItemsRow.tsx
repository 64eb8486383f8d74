import { useState, type ReactNode } from 'react';

import { ActionBar, Banner, Button, ListRow, QuantityStepper, Sheet, Stack, Text } from '@/components/core';
import { sumQty } from '@/domain/common/quantities';
import { getRefusedQty, validateRefusedLines } from '@/domain/deliveries/rules';
import type { RefusedLine, StopOrder } from '@/domain/deliveries/schemas';
import { formatCount } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

import { formatCashDue } from '../formatting';

interface RefusedItemsRowProps {
  order: StopOrder;
  refusedLines: RefusedLine[];
  onChange: (refusedLines: RefusedLine[]) => void;
}

export function RefusedItemsRow({ order, refusedLines, onChange }: RefusedItemsRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const refusedCount = sumQty(refusedLines);
  const violation = validateRefusedLines(order.lines, refusedLines);

  function setRefusedQty(productId: string, qty: number): void {
    const otherLines = refusedLines.filter((line) => line.productId !== productId);
    onChange(qty > 0 ? [...otherLines, { productId, qty }] : otherLines);
  }

  return (
    <>
      <ListRow
        icon="assignment-return"
        tone={refusedCount > 0 ? 'warning' : 'info'}
        title="Refused items"
        subtitle={refusedCount > 0 ? `${formatCount(refusedCount, 'item')} to take back` : 'None'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Refused items"
        subtitle="Count what you are taking back"
        onClose={() => setIsOpen(false)}
        footer={
          <ActionBar errorMessage={violation && getProblemMessage(violation)}>
            <Button label="Done" isDisabled={violation !== null} onPress={() => setIsOpen(false)} />
          </ActionBar>
        }
      >
        {Boolean(formatCashDue(order)) && (
          <Banner
            tone="warning"
            message="The cash due is for the whole order. Ask the office before taking less."
          />
        )}
        {order.lines.map(({ productId, name, qty }) => (
          <Stack key={productId} gap="sm">
            <Text variant="titleMedium" weight="semiBold">
              {name}
            </Text>
            <QuantityStepper
              label={`Refused ${name}`}
              value={getRefusedQty(refusedLines, productId)}
              max={qty}
              total={qty}
              onChange={(qtyRefused) => setRefusedQty(productId, qtyRefused)}
            />
          </Stack>
        ))}
      </Sheet>
    </>
  );
}
