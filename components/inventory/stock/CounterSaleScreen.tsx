import { useState, type ReactNode } from 'react';

import { DetailRow, Text } from '@/components/core';
import { AvailabilityNote, StockEntryScreen, type LineNoteProps } from '@/components/inventory/scanList';
import { sumLineValues } from '@/domain/common/money';
import { useStockEntry } from '@/hooks/inventory/useStockEntry';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useOutboxCommand } from '@/hooks/useOutbox';
import {
  getQtyLines,
  getUnresolvedScans,
  isCodeLine,
  isProductLine,
  type ScanListLine,
} from '@/lib/inventory/scanList';
import { announceOutcome } from '@/store/announceOutcome';
import { inventoryCommands } from '@/store/commands/inventory';

function sumPrices(lines: readonly ScanListLine[]): string {
  return sumLineValues(
    lines.filter(isProductLine).map(({ qty, product }) => ({ qty, unitPrice: product.unitPrice })),
  );
}

function SaleNote(props: LineNoteProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  return (
    <>
      <Text variant="titleMedium" isTabular>
        {formatAmount(sumPrices([props.line]))}
      </Text>
      <AvailabilityNote {...props} />
    </>
  );
}

/** Stays open after a sale, ready for the next customer. */
export function CounterSaleScreen(): ReactNode {
  const entry = useStockEntry('counter_sale');
  const { draft, locationId, locationName } = entry;
  const { lines } = draft.value;
  const enqueueSale = useOutboxCommand(inventoryCommands.createCounterSale);
  const formatAmount = useMoneyFormatter();
  const [isSaving, setIsSaving] = useState(false);

  async function completeSale(): Promise<void> {
    const list = draft.getValue();
    setIsSaving(true);
    const item = await enqueueSale(
      { body: { locationId, lines: getQtyLines(list), unresolvedScans: getUnresolvedScans(list) } },
      { title: `Counter sale at ${locationName}`, link: '/inventory', draft },
    );
    setIsSaving(false);
    if (item) announceOutcome(item.id, 'Sale');
  }

  return (
    <StockEntryScreen
      title="Counter sale"
      entry={entry}
      scanHint="Scan each item sold"
      LineNote={SaleNote}
      total={
        lines.length > 0 && (
          <DetailRow
            isTotal
            isCompact
            label={lines.some(isCodeLine) ? 'Total without unmatched codes' : 'Total'}
            value={formatAmount(sumPrices(lines))}
          />
        )
      }
      submitButton={{ label: 'Complete sale', isLoading: isSaving, onPress: () => void completeSale() }}
    />
  );
}
