import { keyBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { IconButton, ListRow, Section, Text } from '@/components/core';
import { useStepRunner } from '@/components/orders/useStepRunner';
import { formatPickKey } from '@/domain/picking/changes';
import type { PickItem, PickList, PickListOrder, ReleaseReason } from '@/domain/picking/schemas';
import type { PickFlow } from '@/hooks/picking/usePickFlow';
import { formatCount, formatNumber } from '@/lib/format';
import { createPickEntry } from '@/lib/picking/pickScans';

/** The rows are not virtualised, and a cancelled list can have hundreds. */
const MAX_ROW_COUNT = 20;

const releaseTexts: Record<ReleaseReason, string> = {
  cancelled: 'was cancelled',
  removed: 'is no longer on this list',
  packed: 'was packed before its picking was done',
};

function describeCause({ orderNumber, releaseReason }: PickListOrder, { qty, qtyPacked }: PickItem): string {
  const isToteUnused = releaseReason && qty > 0 && qtyPacked === 0;
  return `${orderNumber} ${isToteUnused ? releaseTexts[releaseReason] : 'needs fewer than were picked'}.`;
}

export function PutBackSection({ list, flow }: { list: PickList; flow: PickFlow }): ReactNode {
  const { runStep, isRunning } = useStepRunner();
  const ordersById = keyBy(list.orders, (order) => order.orderId);
  const rows = list.lines.flatMap((line) =>
    line.items.flatMap((item) => {
      const order = ordersById[item.orderId];
      return order && item.qtyToPutBack > 0 ? { line, item, order } : [];
    }),
  );
  if (rows.length === 0) return null;
  const shownRows = rows.slice(0, MAX_ROW_COUNT);
  const hiddenCount = rows.length - shownRows.length;

  function recordPutBack(items: PickItem[], subject: string): void {
    const entries = items.map((item) => createPickEntry(item, -item.qtyToPutBack));
    runStep(() => flow.recordEntries(entries, `${subject} put back`));
  }

  const shownItems = shownRows.map((row) => row.item);
  const bulkAction = {
    label: `Tick all ${shownItems.length}`,
    isDisabled: isRunning,
    onPress: () =>
      recordPutBack(
        shownItems,
        formatCount(
          sumBy(shownItems, (item) => item.qtyToPutBack),
          'item',
        ),
      ),
  };
  return (
    <Section
      title="Put back"
      action={rows.length > 1 ? bulkAction : undefined}
      caption={hiddenCount > 0 ? `${formatNumber(hiddenCount)} more after these.` : undefined}
    >
      {shownRows.map(({ line: { product, binCode }, item, order }) => {
        const title = `${formatNumber(item.qtyToPutBack)} × ${product.name}`;
        return (
          <ListRow
            key={formatPickKey(item)}
            icon="keyboard-return"
            tone="warning"
            title={title}
            subtitle={`From tote ${item.toteNumber} to ${binCode ? `bin ${binCode}` : 'the shelf'}`}
            action={
              <IconButton
                variant="outlined"
                icon="check"
                isDisabled={isRunning}
                label={`I have put back ${title}`}
                onPress={() => recordPutBack([item], title)}
              />
            }
          >
            <Text color="warning">{describeCause(order, item)}</Text>
          </ListRow>
        );
      })}
    </Section>
  );
}
