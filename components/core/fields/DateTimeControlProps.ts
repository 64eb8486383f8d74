import type { FieldProps } from './Field';

export interface DateTimeControlProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null | undefined;
  /** Receives null when the field is cleared. */
  onChange: (value: string | null) => void;
  minDate?: string;
  maxDate?: string;
  /** Shows a clear button on phones. A browser's input can always be cleared. */
  isClearable?: boolean;
}
