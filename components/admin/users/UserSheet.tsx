import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { temporaryPasswordProps } from '@/components/account/fieldProps';
import { ReauthenticationSheet } from '@/components/account/ReauthenticationSheet';
import { FormSelectField, FormSheet, FormTextField, type Option } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import type { Role } from '@/domain/auth/permissions';
import { createUserSchema, type User } from '@/domain/users/schemas';
import { useCurrentUser } from '@/hooks/useSession';
import { useCreateUser, useUpdateUser } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/toast';

interface UserSheetProps {
  /** Omitted for a new user. */
  user?: User;
  onCreated?: () => void;
  onClose: () => void;
}

const formSchema = createUserSchema.partial({ password: true });

const roleOptions: Option<Role>[] = [
  {
    value: 'warehouse',
    label: 'Warehouse',
    description: 'Dispatch, receiving, returns and stock',
    icon: 'warehouse',
  },
  { value: 'driver', label: 'Driver', description: 'Their own routes and stops', icon: 'local-shipping' },
  {
    value: 'office',
    label: 'Office',
    description: 'Orders, customers, products and purchasing',
    icon: 'support-agent',
  },
  {
    value: 'manager',
    label: 'Manager',
    description: 'Everything, including routes and Administration',
    icon: 'admin-panel-settings',
  },
];

export function UserSheet({ user, onCreated, onClose }: UserSheetProps): ReactNode {
  const { homeLocationId } = useCurrentUser();
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  const form = useZodForm(
    formSchema,
    user ?? { name: '', username: '', password: '', role: 'warehouse', homeLocationId },
  );
  const {
    control,
    formState: { dirtyFields },
  } = form;

  const handleSubmit = form.handleSubmit(async ({ password = '', ...profile }) => {
    // Sending only the edited fields keeps another manager's concurrent role change.
    const savedUser = user
      ? await updateUser.submit(
          { params: { id: user.id }, body: pickBy(profile, (_, field) => field in dirtyFields) },
          { form },
        )
      : await createUser.submit({ body: { ...profile, password, isPasswordTemporary: true } }, { form });
    if (!savedUser) return;
    showToast({
      title: user ? 'Changes saved' : `${savedUser.name} can now sign in as ${savedUser.username}`,
    });
    onClose();
    if (!user) onCreated?.();
  });

  return (
    <FormSheet
      title={user ? 'Edit person' : 'New person'}
      control={control}
      submitLabel={user ? 'Save changes' : 'Create login'}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="username"
        label="Username"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!user && <FormTextField control={control} name="password" {...temporaryPasswordProps} />}
      <FormSelectField control={control} name="role" label="Role" options={roleOptions} />
      <FormLocationField control={control} name="homeLocationId" label="Home location" />
      <ReauthenticationSheet />
    </FormSheet>
  );
}
