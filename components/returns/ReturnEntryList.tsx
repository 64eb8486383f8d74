import { memo, useCallback, type ReactNode } from 'react';

import { Card, ChoiceChips, QuantityStepper, Stack, Text, VirtualList, type Option } from '@/components/core';
import type { ReturnEntryValues } from '@/domain/returns/entries';
import type { EntryListRef, ReturnEntryEditor, ValidatedEntry } from '@/hooks/returns/useReturnEntries';

import { conditionAppearances } from './returnAppearance';

interface ReturnEntryListProps {
  editor: ReturnEntryEditor;
  listRef: EntryListRef;
  header: ReactNode;
  footer?: ReactNode;
}

const conditionOptions: Option<ReturnEntryValues['condition']>[] = [
  { value: 'resellable', label: conditionAppearances.resellable.label },
  { value: 'damaged', label: conditionAppearances.damaged.label },
  { value: 'mixed', label: 'Some damaged' },
];

const EntryCard = memo(function EntryCard({
  productId,
  sku,
  name,
  maxQty,
  qty,
  condition,
  damagedQty,
  qtyError,
  damagedQtyError,
  onChange,
}: ValidatedEntry & { onChange: ReturnEntryEditor['updateEntry'] }): ReactNode {
  const isMixed = condition === 'mixed';
  return (
    <Card isCompact>
      <Stack gap="none">
        <Text variant="titleMedium">{name}</Text>
        <Text color="muted" isTabular>
          {sku}
        </Text>
      </Stack>
      {maxQty === 0 && qty === 0 ? (
        <Text color="subtle">All of these are already on a return.</Text>
      ) : (
        <QuantityStepper
          label={`Quantity of ${name}`}
          value={qty}
          max={maxQty}
          total={maxQty}
          errorMessage={qtyError}
          onChange={(value) => onChange(productId, { qty: value })}
          onInvalidText={() => onChange(productId, { qty: NaN })}
        />
      )}
      {qty !== 0 && (
        <ChoiceChips
          label={`Condition of ${name}`}
          isLabelHidden
          options={conditionOptions.filter(({ value }) => value !== 'mixed' || isMixed || qty > 1)}
          value={condition}
          onChange={(value) => onChange(productId, { condition: value })}
        />
      )}
      {qty > 0 && isMixed && (
        <QuantityStepper
          label="Number damaged"
          isLabelHidden={false}
          value={damagedQty}
          max={qty}
          total={qty}
          errorMessage={damagedQtyError}
          onChange={(value) => onChange(productId, { damagedQty: value })}
          onInvalidText={() => onChange(productId, { damagedQty: NaN })}
        />
      )}
    </Card>
  );
});

function getEntryKey(entry: ValidatedEntry): string {
  return entry.productId;
}

export function ReturnEntryList({ editor, ...listProps }: ReturnEntryListProps): ReactNode {
  const { entries, updateEntry } = editor;
  // The key prevents recycling, which would carry a stepper's typed text over to another product.
  const renderEntry = useCallback(
    (entry: ValidatedEntry) => <EntryCard key={entry.productId} {...entry} onChange={updateEntry} />,
    [updateEntry],
  );
  return <VirtualList {...listProps} items={entries} getItemKey={getEntryKey} renderItem={renderEntry} />;
}
