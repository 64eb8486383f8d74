import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ChipRow, DateField, Field, FilterChip, FilterSheet, MultiChoiceChips } from '@/components/core';
import { LocationField } from '@/components/locations';
import { channelSchema } from '@/domain/orders/schemas';
import { orderStatusSchema } from '@/domain/orders/transitions';
import { useLocations } from '@/hooks/useLocations';
import { createEnumOptions } from '@/lib/format';

import { FieldPair } from '../FieldPair';
import { methodOptions } from '../orderAppearance';
import { useDatePresets } from './useDatePresets';
import type { OrderFilters } from './useOrderFilters';

const statusOptions = createEnumOptions(orderStatusSchema.options);
const channelOptions = createEnumOptions(channelSchema.options);

const flagFilters = [
  { label: 'Needs review', name: 'needsReview', value: true },
  { label: 'Backordered', name: 'isBackordered', value: true },
  { label: 'Pending label', name: 'labelStatus', value: ['pending', 'failed'] },
  { label: 'In transit', name: 'shipmentStatus', value: 'in_transit' },
] as const;

interface FilterFieldsProps {
  draft: OrderFilters;
  onChange: (changes: OrderFilters) => void;
}

function DateFilterFields({ draft, onChange }: FilterFieldsProps): ReactNode {
  const presets = useDatePresets(draft);
  const from = draft.createdFrom?.slice(0, 10);
  const to = draft.createdTo?.slice(0, 10);
  return (
    <>
      <Field label="Date">
        <ChipRow>
          {presets.map(({ label, range, isSelected }) => (
            <FilterChip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? { createdFrom: undefined, createdTo: undefined } : range)}
            />
          ))}
        </ChipRow>
      </Field>
      <FieldPair>
        <DateField
          label="From"
          value={from}
          onChange={(date) => onChange({ createdFrom: date ?? undefined })}
        />
        <DateField
          label="To"
          value={to}
          errorMessage={from && to && to < from ? 'This is before the first date' : undefined}
          onChange={(date) => onChange({ createdTo: date ?? undefined })}
        />
      </FieldPair>
    </>
  );
}

function FilterFields({ draft, onChange }: FilterFieldsProps): ReactNode {
  const locations = useLocations().data ?? [];
  return (
    <>
      <MultiChoiceChips
        label="Status"
        options={statusOptions}
        value={draft.status ?? []}
        onChange={(status) => onChange({ status })}
      />
      <MultiChoiceChips
        label="Channel"
        options={channelOptions}
        value={draft.channel ?? []}
        onChange={(channel) => onChange({ channel })}
      />
      <DateFilterFields draft={draft} onChange={onChange} />
      <Field label="Show only">
        <ChipRow>
          {flagFilters.map(({ label, name, value }) => {
            const isSelected = isEqual(draft[name], value);
            return (
              <FilterChip
                key={name}
                label={label}
                isSelected={isSelected}
                onPress={() => onChange({ [name]: isSelected ? undefined : value })}
              />
            );
          })}
        </ChipRow>
      </Field>
      <MultiChoiceChips
        label="Delivery method"
        options={methodOptions}
        value={draft.fulfillmentMethod ?? []}
        onChange={(fulfillmentMethod) => onChange({ fulfillmentMethod })}
      />
      {locations.length > 1 && (
        <LocationField
          placeholder="All locations"
          value={draft.fulfillmentLocationId}
          onChange={(fulfillmentLocationId) => onChange({ fulfillmentLocationId })}
          onClear={() => onChange({ fulfillmentLocationId: undefined })}
        />
      )}
    </>
  );
}

interface OrderFilterSheetProps {
  isOpen: boolean;
  value: OrderFilters;
  onApply: (filters: OrderFilters) => void;
  onClose: () => void;
}

export function OrderFilterSheet(props: OrderFilterSheetProps): ReactNode {
  return (
    <FilterSheet<OrderFilters> {...props} defaultValue={{}}>
      {(draft, updateDraft) => <FilterFields draft={draft} onChange={updateDraft} />}
    </FilterSheet>
  );
}
