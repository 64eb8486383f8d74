import type { Option } from '@/components/core';
import type { DateOrder, DecimalSeparator } from '@/domain/imports/sourceErrors';

export const dateOrderOptions: Option<DateOrder>[] = [
  { value: 'day_first', label: 'Day first', description: '03/02 is 3 February' },
  { value: 'month_first', label: 'Month first', description: '03/02 is 2 March' },
];

export const decimalSeparatorOptions: Option<DecimalSeparator>[] = [
  { value: 'point', label: 'Decimal point', description: 'As in 1,234.50' },
  { value: 'comma', label: 'Decimal comma', description: 'As in 1.234,50' },
];
