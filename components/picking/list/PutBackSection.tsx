import { keyBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { IconButton, ListRow, Section, Text } from '@/components/core';
import { useStepRunner } from '@/components/orders/useStepRunner';
import { formatPickKey } from '@/domain/picking/changes';
import type { PickItem, PickList, PickListOrder, ReleaseReason } from '@/domain/picking/schemas';
import type { PickFlow } from '@/hooks/picking/usePickFlow';
import { formatNumber } from '@/lib/format';
import { createPickEntry } from '@/lib/picking/pickScans';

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
  const rows = list.lines.flatMap(({ product, binCode, items }) =>
    items.flatMap((item) => {
      const order = ordersById[item.orderId];
      if (!order || item.qtyToPutBack === 0) return [];
      const title = `${formatNumber(item.qtyToPutBack)} × ${product.name}`;
      const entries = [createPickEntry(item, -item.qtyToPutBack)];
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
              onPress={() => runStep(() => flow.recordEntries(entries, `${title} put back`))}
            />
          }
        >
          <Text color="warning">{describeCause(order, item)}</Text>
        </ListRow>
      );
    }),
  );
  return rows.length > 0 ? <Section title="Put back">{rows}</Section> : null;
}
