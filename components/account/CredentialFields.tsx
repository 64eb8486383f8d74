import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/core';

import { codeOrRecoveryCodeProps, currentPasswordProps } from './fieldProps';

interface CredentialFieldsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  passwordName: FieldPath<Values>;
  passwordLabel?: string;
  /** Without it, there is no code field. */
  codeName?: FieldPath<Values>;
  onSubmit: () => unknown;
}

/** The user's current password and sign-in code, with which they confirm a sensitive change. */
export function CredentialFields<Values extends FieldValues, Output>({
  form,
  passwordName,
  passwordLabel = currentPasswordProps.label,
  codeName,
  onSubmit,
}: CredentialFieldsProps<Values, Output>): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name={passwordName}
        {...currentPasswordProps}
        label={passwordLabel}
        onSubmitEditing={() => (codeName ? form.setFocus(codeName) : onSubmit())}
      />
      {codeName !== undefined && (
        <FormTextField
          control={form.control}
          name={codeName}
          {...codeOrRecoveryCodeProps}
          onSubmitEditing={() => onSubmit()}
        />
      )}
    </>
  );
}
