import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { showToast } from '@/lib/toast';

import { CustomerFields } from './CustomerFields';
import { useNewCustomerForm } from './useNewCustomerForm';

export function NewCustomerScreen({ search = '' }: { search?: string }): ReactNode {
  const { isDesktop } = useBreakpoints();
  const { form, handleSubmit } = useNewCustomerForm(search, ({ id }) => {
    showToast({ title: 'Customer added' });
    if (isDesktop) router.dismissTo({ pathname: '/customers', params: { selected: id } });
    else router.replace(`/customer/${id}`);
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  return (
    <ScreenLayout
      title="New customer"
      backHref="/customers"
      footer={
        <ActionBar errorMessage={errors.root?.message}>
          <Button label="Save customer" isLoading={isSubmitting} onPress={() => void handleSubmit()} />
        </ActionBar>
      }
    >
      <CustomerFields
        form={form}
        duplicateAction={{ label: 'View customer', onPress: ({ id }) => router.push(`/customer/${id}`) }}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </ScreenLayout>
  );
}
