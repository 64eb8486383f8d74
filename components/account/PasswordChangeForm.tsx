import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '@/components/core';
import { changePasswordSchema } from '@/domain/auth/accountSchemas';
import { useAccountSecurity, useChangePassword } from '@/hooks/useAccount';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

import { codeOrRecoveryCodeProps, currentPasswordProps, newPasswordProps } from './fieldProps';

interface PasswordChangeForm {
  form: UseFormReturn<z.input<typeof changePasswordSchema>, unknown, z.output<typeof changePasswordSchema>>;
  isPasswordKnown: boolean;
  onSubmit: () => void;
}

interface PasswordChangeOptions {
  /** The current password, if the user has just typed it. The form then has no field for it. */
  password?: string;
  onChanged?: () => void;
}

export function usePasswordChangeForm({
  password = '',
  onChanged,
}: PasswordChangeOptions): PasswordChangeForm {
  const changePassword = useChangePassword();
  const form = useZodForm(changePasswordSchema, { password, newPassword: '', code: '' });
  const handleSubmit = form.handleSubmit(async (body) => {
    if (!(await changePassword.submit({ body }, { form }))) return;
    showToast({ title: 'Password changed' });
    onChanged?.();
  });
  return { form, isPasswordKnown: password !== '', onSubmit: () => void handleSubmit() };
}

export function PasswordChangeFields({
  form,
  isPasswordKnown,
  onSubmit,
  currentPasswordLabel = currentPasswordProps.label,
}: PasswordChangeForm & { currentPasswordLabel?: string }): ReactNode {
  const hasAuthenticator = useAccountSecurity().data?.hasAuthenticator;
  return (
    <>
      {!isPasswordKnown && (
        <FormTextField
          control={form.control}
          name="password"
          {...currentPasswordProps}
          label={currentPasswordLabel}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        {...newPasswordProps}
        autoFocus={isPasswordKnown}
        onSubmitEditing={hasAuthenticator ? () => form.setFocus('code') : onSubmit}
      />
      {hasAuthenticator && (
        <FormTextField
          control={form.control}
          name="code"
          {...codeOrRecoveryCodeProps}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
