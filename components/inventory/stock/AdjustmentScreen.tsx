import { useState, type ReactNode } from 'react';

import { SegmentedControl, Text } from '@/components/core';
import {
  formatListSize,
  StockEntryScreen,
  useStockQuantities,
  type LineNoteProps,
} from '@/components/inventory/scanList';
import { LocationField } from '@/components/locations';
import { adjustmentDirectionSchema, type AdjustmentDirection } from '@/domain/inventory/documentSchemas';
import { getAdjustmentDelta } from '@/domain/inventory/stock';
import { useStockEntry } from '@/hooks/inventory/useStockEntry';
import { useOutboxCommand } from '@/hooks/useOutbox';
import { createEnumOptions, formatNumber } from '@/lib/format';
import { getQtyLines, getUnresolvedScans } from '@/lib/inventory/scanList';
import { goBack } from '@/lib/navigation';
import { announceOutcome } from '@/store/announceOutcome';
import { inventoryCommands } from '@/store/commands/inventory';

import { ReasonSheet } from './ReasonSheet';

function AdjustmentNote({
  direction,
  ...props
}: LineNoteProps & { direction: AdjustmentDirection }): ReactNode {
  const onHand = useStockQuantities(props)?.onHand;
  if (onHand === undefined) return null;
  const nextOnHand = onHand + getAdjustmentDelta(direction, props.line.qty);
  return (
    <>
      <Text variant="titleSmall" color={nextOnHand < 0 ? 'danger' : 'default'} align="right" isTabular>
        {formatNumber(onHand)} → {formatNumber(nextOnHand)}
      </Text>
      <Text variant="bodySmall" color="muted">
        on hand
      </Text>
    </>
  );
}

const directions = {
  remove: {
    titlePrefix: 'Remove from',
    submitLabel: 'Remove stock',
    reasons: ['Damaged', 'Out of date', 'Lost or stolen', 'Own use', 'Sample'],
    LineNote: (props: LineNoteProps) => <AdjustmentNote {...props} direction="remove" />,
  },
  add: {
    titlePrefix: 'Add to',
    submitLabel: 'Add stock',
    reasons: ['Found', 'Free from supplier', 'Sale refunded', 'Made here'],
    LineNote: (props: LineNoteProps) => <AdjustmentNote {...props} direction="add" />,
  },
};
const directionOptions = createEnumOptions(adjustmentDirectionSchema.options);

export function AdjustmentScreen(): ReactNode {
  const entry = useStockEntry('adjustment');
  const { draft, locationId, locationName } = entry;
  const enqueueAdjustment = useOutboxCommand(inventoryCommands.createAdjustment);
  const [isFinishing, setIsFinishing] = useState(false);
  const { direction = 'remove' } = draft.value;
  const { titlePrefix, submitLabel, reasons, LineNote } = directions[direction];

  async function saveAdjustment(reason: string): Promise<void> {
    const list = draft.getValue();
    const item = await enqueueAdjustment(
      {
        body: {
          locationId,
          direction,
          reason,
          lines: getQtyLines(list),
          unresolvedScans: getUnresolvedScans(list),
        },
      },
      { title: `Adjustment at ${locationName}`, link: '/inventory', draft },
    );
    if (!item) return;
    announceOutcome(item.id, 'Adjustment');
    setIsFinishing(false);
    goBack('/inventory');
  }

  return (
    <>
      <StockEntryScreen
        title="Adjust stock"
        entry={entry}
        fields={
          <>
            <LocationField isLabelHidden value={locationId} onChange={entry.changeLocation} />
            <SegmentedControl
              label="Direction"
              options={directionOptions}
              value={direction}
              onChange={(value) => draft.update((list) => ({ ...list, direction: value }))}
            />
          </>
        }
        scanHint={`Scan each item to ${direction}`}
        LineNote={LineNote}
        isPaused={isFinishing}
        submitButton={{ label: submitLabel, onPress: () => setIsFinishing(true) }}
      />
      {isFinishing && (
        <ReasonSheet
          title={`${titlePrefix} ${locationName}`}
          subtitle={formatListSize(draft.value)}
          reasons={reasons}
          submitLabel="Save adjustment"
          onSubmit={saveAdjustment}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}
