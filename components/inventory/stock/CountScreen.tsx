import { useState, type ReactNode } from 'react';

import { Banner, Text } from '@/components/core';
import {
  formatListSize,
  StockEntryScreen,
  useStockQuantities,
  type LineNoteProps,
} from '@/components/inventory/scanList';
import { formatDifference } from '@/components/inventory/stockTexts';
import { useStockEntry } from '@/hooks/inventory/useStockEntry';
import { useOutboxCommand } from '@/hooks/useOutbox';
import { usePackedStock } from '@/hooks/useProducts';
import { formatCount, formatNumber } from '@/lib/format';
import { getUnresolvedScans, isProductLine } from '@/lib/inventory/scanList';
import { goBack } from '@/lib/navigation';
import { announceOutcome } from '@/store/announceOutcome';
import { inventoryCommands } from '@/store/commands/inventory';

import { ReasonSheet } from './ReasonSheet';

const COUNT_REASONS = ['Routine count', 'Recount', 'Opening stock'];

function CountNote(props: LineNoteProps): ReactNode {
  const { line, locationId } = props;
  const onHand = useStockQuantities(props)?.onHand;
  const qtyPacked = usePackedStock(locationId, Infinity)[line.product.id] ?? 0;
  const qtyCounted = line.qty + qtyPacked;
  return (
    <>
      {onHand !== undefined && (
        <Text variant="titleSmall" color={qtyCounted === onHand ? 'success' : 'warning'}>
          {formatDifference(qtyCounted - onHand)}
        </Text>
      )}
      {qtyPacked > 0 && (
        <Text variant="bodySmall" color="link" align="right">
          + {formatNumber(qtyPacked)} picked or packed = {formatNumber(qtyCounted)}
        </Text>
      )}
      {onHand !== undefined && (
        <Text variant="bodySmall" color="muted">
          Expected {formatNumber(onHand)}
        </Text>
      )}
    </>
  );
}

export function CountScreen(): ReactNode {
  const entry = useStockEntry('count');
  const { draft, locationId, locationName } = entry;
  const packedQuantities = usePackedStock(locationId);
  const enqueueCount = useOutboxCommand(inventoryCommands.createCount);
  const [isFinishing, setIsFinishing] = useState(false);
  const emptyLineCount = draft.value.lines.filter((line) => line.qty === 0).length;

  async function saveCount(reason: string): Promise<void> {
    const list = draft.getValue();
    const lines = list.lines.filter(isProductLine).map(({ product, qty, updatedAt }) => {
      const qtyPacked = packedQuantities[product.id] ?? 0;
      return { productId: product.id, qtyCounted: qty + qtyPacked, qtyPacked, occurredAt: updatedAt };
    });
    const item = await enqueueCount(
      { body: { locationId, reason, lines, unresolvedScans: getUnresolvedScans(list) } },
      { title: `Count at ${locationName}`, link: '/inventory', draft },
    );
    if (!item) return;
    announceOutcome(item.id, 'Count');
    setIsFinishing(false);
    goBack('/inventory');
  }

  return (
    <>
      <StockEntryScreen
        title="Count stock"
        entry={entry}
        scanHint="Scan what is on the shelf. Picked and packed orders are added for you."
        minQty={0}
        LineNote={CountNote}
        isPaused={isFinishing}
        submitButton={{ label: 'Finish count', onPress: () => setIsFinishing(true) }}
      />
      {isFinishing && (
        <ReasonSheet
          title={`Count at ${locationName}`}
          subtitle={formatListSize(draft.value)}
          reasons={COUNT_REASONS}
          defaultReason={COUNT_REASONS[0]}
          submitLabel="Save count"
          onSubmit={saveCount}
          onClose={() => setIsFinishing(false)}
        >
          <Text color="subtle">
            These figures replace the stock of the products you counted. Other products stay as they are.
          </Text>
          {emptyLineCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(emptyLineCount, 'product')} counted as none on the shelf`}
            />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
