import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getCurrencySymbol } from '@/lib/format';
import { getMarkerProps } from '@/lib/keyboard/markers';

import { DateField, type DateFieldProps, TimeField, type TimeFieldProps } from '../fields/DateField';
import { NumberField, type NumberFieldProps } from '../fields/NumberField';
import { QuantityStepper, type QuantityStepperProps } from '../fields/QuantityStepper';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { type FormFieldProps, useFormField } from './useFormField';

type FormTextProps = Omit<TextFieldProps, 'onBlur'>;

/** On the web, Enter presses the main button of the screen or sheet, unless the field handles it. */
function getSubmitProps({
  multiline,
  onSubmitEditing,
}: Pick<TextFieldProps, 'multiline' | 'onSubmitEditing'>): object | undefined {
  return getMarkerProps(multiline || onSubmitEditing ? undefined : 'formField');
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  transformText,
  ...props
}: FormFieldProps<FormTextProps & { transformText?: (text: string) => string }, Values, Output>): ReactNode {
  const { value, onChange, registerInput, ...field } = useFormField<string, Values, Output>({
    control,
    name,
  });
  return (
    <TextField
      {...getSubmitProps(props)}
      {...props}
      {...field}
      ref={registerInput}
      value={value ?? ''}
      onChangeText={(text) => onChange(transformText ? transformText(text) : text)}
    />
  );
}

/** Holds a decimal string, as `moneySchema` expects. Some keypads offer only a comma as the separator. */
export function FormMoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormFieldProps<FormTextProps & { currency: string }, Values, Output>): ReactNode {
  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      placeholder="0.00"
      prefix={currency && getCurrencySymbol(currency)}
      {...props}
      transformText={(text) => text.trim().replace(',', '.')}
    />
  );
}

/** Holds a number: null while blank, so an optional number's schema is nullable, and NaN while invalid. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Omit<NumberFieldProps, 'onBlur'>, Values, Output>): ReactNode {
  const { registerInput, ...field } = useFormField<number, Values, Output>({ control, name });
  return <NumberField {...getSubmitProps(props)} {...props} {...field} ref={registerInput} />;
}

export function FormQuantityStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<QuantityStepperProps, Values, Output>): ReactNode {
  const { value, onChange, registerInput, errorMessage } = useFormField<number, Values, Output>({
    control,
    name,
  });
  return (
    <QuantityStepper
      {...props}
      ref={registerInput}
      value={value ?? 0}
      onChange={onChange}
      onInvalidText={() => onChange(NaN)}
      errorMessage={errorMessage}
    />
  );
}

/** Holds `YYYY-MM-DD`, or null while blank. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<DateFieldProps, Values, Output>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return <DateField {...props} value={value} onChange={onChange} errorMessage={errorMessage} />;
}

/** Holds `HH:mm`, or null while blank. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<TimeFieldProps, Values, Output>): ReactNode {
  const { value, onChange, errorMessage } = useFormField<string, Values, Output>({ control, name });
  return <TimeField {...props} value={value} onChange={onChange} errorMessage={errorMessage} />;
}
