import type { FieldValues } from 'react-hook-form';

import { getErrorMessage } from '@/lib/messages';

import type { FormHandle } from './applyFieldErrors';

/** Returns the `submit` options that show a failure inside a FormSheet: at its field, or above the button. */
export function createSheetSubmitOptions<Values extends FieldValues>(
  form: FormHandle<Values>,
): { form: FormHandle<Values>; onError: (error: unknown) => void } {
  return { form, onError: (error) => form.setError('root', { message: getErrorMessage(error) }) };
}
