import type { ReactNode } from 'react';

import { FormSheet, FormTextField } from '@/components/core';
import { changePasswordSchema, endSessionsSchema } from '@/domain/auth/accountSchemas';
import { useAccountSecurity, useChangePassword, useEndOwnSessions } from '@/hooks/useAccount';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

import { codeOrRecoveryCodeProps, currentPasswordProps, newPasswordProps } from './fieldProps';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const changePassword = useChangePassword();
  const hasAuthenticator = useAccountSecurity().data?.hasAuthenticator;
  const form = useZodForm(changePasswordSchema, { password: '', newPassword: '', code: '' });
  const { control } = form;

  const handleSubmit = form.handleSubmit(async (body) => {
    if (!(await changePassword.submit({ body }, { form }))) return;
    showToast({ title: 'Password changed' });
    onClose();
  });

  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      control={control}
      submitLabel="Change password"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="password"
        {...currentPasswordProps}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        {...newPasswordProps}
        onSubmitEditing={() => (hasAuthenticator ? form.setFocus('code') : void handleSubmit())}
      />
      {hasAuthenticator && (
        <FormTextField
          control={control}
          name="code"
          {...codeOrRecoveryCodeProps}
          onSubmitEditing={() => void handleSubmit()}
        />
      )}
    </FormSheet>
  );
}

export function EndSessionsSheet({
  sessionId,
  onClose,
}: {
  sessionId?: string;
  onClose: () => void;
}): ReactNode {
  const endSessions = useEndOwnSessions();
  const form = useZodForm(endSessionsSchema, { password: '', sessionId });

  const handleSubmit = form.handleSubmit(async (body) => {
    if (!(await endSessions.submit({ body }, { form }))) return;
    showToast({ title: sessionId ? 'Device signed out' : 'Other devices signed out' });
    onClose();
  });

  const title = sessionId ? 'Sign out that device' : 'Sign out other devices';
  return (
    <FormSheet
      title={title}
      subtitle="Unsent work is kept until you sign in there again."
      control={form.control}
      submitLabel={title}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="password"
        {...currentPasswordProps}
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}
