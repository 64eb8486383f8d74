import type { IconName } from '@/constants';

import type { FieldProps } from '../fields/Field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
