import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from '../actions/Button';
import { ActionBar } from '../layout/ActionBar';
import { Sheet, type SheetProps } from '../overlays/Sheet';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: () => unknown;
  isDestructive?: boolean;
  /** Needed only when the submit handler does not await the save. */
  isLoading?: boolean;
  /** Defaults to the form's `root` error. */
  errorMessage?: string | null;
}

/** A Sheet with a submit button, which asks before discarding edits. Mount it only while it is open. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  submitLabel,
  onSubmit,
  isDestructive,
  isLoading,
  errorMessage,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  return (
    <Sheet
      {...sheetProps}
      isOpen
      hasUnsavedChanges={isDirty}
      footer={
        <ActionBar errorMessage={errorMessage ?? errors.root?.message}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isLoading={isLoading || isSubmitting}
            onPress={onSubmit}
          />
        </ActionBar>
      }
    />
  );
}
