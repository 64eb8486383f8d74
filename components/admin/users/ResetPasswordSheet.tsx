import type { ReactNode } from 'react';

import { temporaryPasswordProps } from '@/components/account/fieldProps';
import { ReauthenticationSheet } from '@/components/account/ReauthenticationSheet';
import { FormSheet, FormTextField, Text } from '@/components/core';
import { createUserSchema, type User } from '@/domain/users/schemas';
import { useUpdateUser } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

const formSchema = createUserSchema.pick({ password: true });

export function ResetPasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const updateUser = useUpdateUser();
  const form = useZodForm(formSchema, { password: '' });

  const handleSubmit = form.handleSubmit(async ({ password }) => {
    const body = { password, isPasswordTemporary: true };
    if (!(await updateUser.submit({ params: { id: user.id }, body }, { form }))) return;
    showToast({ title: 'Password reset' });
    onClose();
  });

  return (
    <FormSheet
      title="Reset password"
      subtitle={user.name}
      control={form.control}
      submitLabel="Reset password"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Text color="subtle">This signs them out everywhere. Give them the temporary password in person.</Text>
      <FormTextField
        control={form.control}
        name="password"
        {...temporaryPasswordProps}
        onSubmitEditing={() => void handleSubmit()}
      />
      <ReauthenticationSheet />
    </FormSheet>
  );
}
