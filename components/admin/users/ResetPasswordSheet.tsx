import type { ReactNode } from 'react';

import { newPasswordProps } from '@/components/account/fieldProps';
import { FormSheet, FormTextField, Text } from '@/components/core';
import { createUserSchema, type User } from '@/domain/users/schemas';
import { useUpdateUser } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

const formSchema = createUserSchema.pick({ password: true });

export function ResetPasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const updateUser = useUpdateUser();
  const form = useZodForm(formSchema, { password: '' });

  const handleSubmit = form.handleSubmit(async (body) => {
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
      <Text color="subtle">
        This signs them out everywhere. Give them the new password in person, and ask them to change it.
      </Text>
      <FormTextField
        control={form.control}
        name="password"
        {...newPasswordProps}
        onSubmitEditing={() => void handleSubmit()}
      />
    </FormSheet>
  );
}
