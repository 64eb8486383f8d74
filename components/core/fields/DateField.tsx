import type { ReactNode } from 'react';

import { DateTimeControl } from './DateTimeControl';
import type { DateTimeControlProps } from './DateTimeControlProps';

export type DateFieldProps = Omit<DateTimeControlProps, 'mode'>;
export type TimeFieldProps = Omit<DateFieldProps, 'minDate' | 'maxDate'>;

export function DateField(props: DateFieldProps): ReactNode {
  return <DateTimeControl {...props} mode="date" />;
}

export function TimeField(props: TimeFieldProps): ReactNode {
  return <DateTimeControl {...props} mode="time" />;
}
