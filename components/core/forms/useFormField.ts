import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A control's props, with its value and change handler replaced by a form binding. */
export type FormFieldProps<Props, Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<Props, 'value' | 'isChecked' | 'onChange' | 'onChangeText' | 'errorMessage' | 'ref'>;

interface FormField<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  /** Lets the form focus the first invalid input. */
  registerInput: RefCallBack;
  errorMessage: string | undefined;
}

export function useFormField<Value, Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): FormField<Value> {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref: registerInput } = field;
  return { value, onChange, onBlur, registerInput, errorMessage: fieldState.error?.message };
}
