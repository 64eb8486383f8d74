import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceChips } from '../choices/ChoiceChips';
import type { SingleChoiceProps } from '../choices/Option';
import { RadioGroup } from '../choices/RadioGroup';
import { SelectField, type SelectFieldProps } from '../choices/SelectField';
import { SwitchRow, type SwitchRowProps } from '../choices/SwitchRow';
import { type FormFieldProps, useFormField } from './useFormField';

/** With `isClearable`, a clear button sets the value to null. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: FormFieldProps<
  Omit<SelectFieldProps<string>, 'onClear'> & { isClearable?: boolean },
  Values,
  Output
>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return (
    <SelectField
      {...props}
      value={value}
      onChange={onChange}
      onClear={isClearable ? () => onChange(null) : undefined}
      errorMessage={errorMessage}
    />
  );
}

export function FormChoiceChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SingleChoiceProps<string>, Values, Output>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return <ChoiceChips {...props} value={value} onChange={onChange} errorMessage={errorMessage} />;
}

export function FormRadioGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SingleChoiceProps<string>, Values, Output>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return <RadioGroup {...props} value={value} onChange={onChange} errorMessage={errorMessage} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<SwitchRowProps, Values, Output>): ReactNode {
  const { value, onChange } = useFormField<boolean, Values, Output>({ control, name });
  return <SwitchRow {...props} isChecked={value ?? false} onChange={onChange} />;
}
