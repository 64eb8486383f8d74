import { addDays } from '@/domain/common/dates';
import { useBusinessClock } from '@/hooks/useBusinessClock';

import type { OrderFilters } from './useOrderFilters';

const DAY_OFFSETS = [
  { label: 'Today', from: 0, to: 0 },
  { label: 'Yesterday', from: -1, to: -1 },
  { label: 'Last 7 days', from: -6, to: 0 },
  { label: 'Last 30 days', from: -29, to: 0 },
];

interface DatePreset {
  label: string;
  range: Pick<OrderFilters, 'createdFrom' | 'createdTo'>;
  isSelected: boolean;
}

/** Date ranges relative to the company's business day, each compared with `filters`. */
export function useDatePresets(filters: OrderFilters): DatePreset[] {
  const { today } = useBusinessClock();
  return DAY_OFFSETS.map(({ label, from, to }) => {
    const createdFrom = addDays(today, from);
    const createdTo = addDays(today, to);
    const isSelected = filters.createdFrom === createdFrom && filters.createdTo === createdTo;
    return { label, range: { createdFrom, createdTo }, isSelected };
  });
}
