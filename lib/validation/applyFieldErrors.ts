import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getProblem } from '@/lib/errors';
import { getProblemMessage } from '@/lib/messages';

import { findCodeMessage } from './issueMessages';

export type FormHandle<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError' | 'reset'
>;

/** Sets a problem's field errors on `form`. Returns true when the form now shows the whole problem. */
export function applyFieldErrors<Values extends FieldValues>(
  form: FormHandle<Values>,
  error: unknown,
): boolean {
  const problem = getProblem(error);
  if (!problem?.errors?.length) return false;
  const formErrors = problem.errors.filter(
    ({ field }) => form.getValues(field as Path<Values>) !== undefined,
  );
  formErrors.forEach(({ field, code }, errorIndex) =>
    form.setError(
      field as Path<Values>,
      { type: code, message: findCodeMessage(code) ?? getProblemMessage(problem) },
      { shouldFocus: errorIndex === 0 },
    ),
  );
  return formErrors.length === problem.errors.length;
}
