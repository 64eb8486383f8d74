import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ActiveFilterChip, ChipRow } from '@/components/core';
import { useLocation } from '@/hooks/useLocations';
import { formatDate, formatEnumLabel } from '@/lib/format';

import { useDatePresets } from './useDatePresets';
import type { OrderFilters } from './useOrderFilters';

const LIST_FILTER_NAMES = ['status', 'channel', 'fulfillmentMethod', 'labelStatus'] as const;

interface ActiveOrderFiltersProps {
  filters: OrderFilters;
  /** The name for `filters.customerId`, once a row has supplied it. */
  customerName?: string;
  onChange: (filters: OrderFilters) => void;
}

function formatDateRange({ createdFrom, createdTo }: OrderFilters): string | undefined {
  if (!createdFrom) return createdTo && `Until ${formatDate(createdTo)}`;
  if (!createdTo) return `From ${formatDate(createdFrom)}`;
  return createdFrom === createdTo
    ? formatDate(createdFrom)
    : `${formatDate(createdFrom)} to ${formatDate(createdTo)}`;
}

export function ActiveOrderFilters({
  filters,
  customerName = 'One customer',
  onChange,
}: ActiveOrderFiltersProps): ReactNode {
  const { needsReview, isBackordered, shipmentStatus, fulfillmentLocationId, customerId } = filters;
  const location = useLocation(fulfillmentLocationId ?? null);
  const dateLabel =
    useDatePresets(filters).find((preset) => preset.isSelected)?.label ?? formatDateRange(filters);

  const chips: { label: string; removal: OrderFilters }[] = compact([
    ...LIST_FILTER_NAMES.flatMap((name) => {
      const values = (filters[name] ?? []).map(String);
      return values.map((value) => ({
        label: formatEnumLabel(name === 'labelStatus' ? `label_${value}` : value),
        removal: { [name]: values.filter((otherValue) => otherValue !== value) },
      }));
    }),
    dateLabel && { label: dateLabel, removal: { createdFrom: undefined, createdTo: undefined } },
    shipmentStatus && {
      label: formatEnumLabel(`shipment_${shipmentStatus}`),
      removal: { shipmentStatus: undefined },
    },
    needsReview !== undefined && {
      label: needsReview ? 'Needs review' : 'No review needed',
      removal: { needsReview: undefined },
    },
    isBackordered !== undefined && {
      label: isBackordered ? 'Backordered' : 'Not backordered',
      removal: { isBackordered: undefined },
    },
    fulfillmentLocationId && {
      label: location?.name ?? 'One location',
      removal: { fulfillmentLocationId: undefined },
    },
    customerId && { label: customerName, removal: { customerId: undefined } },
  ]);

  return (
    <ChipRow>
      {chips.map(({ label, removal }) => (
        <ActiveFilterChip key={label} label={label} onRemove={() => onChange({ ...filters, ...removal })} />
      ))}
    </ChipRow>
  );
}
