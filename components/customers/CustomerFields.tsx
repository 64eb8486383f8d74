import { compact, mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { Banner, FormTextField, type TextFieldProps } from '@/components/core';
import type { CreateCustomer, createCustomerSchema, Customer } from '@/domain/customers/schemas';
import { useDuplicateCustomers } from '@/hooks/useCustomers';

export type CustomerFormValues = z.input<typeof createCustomerSchema>;
export type CustomerForm = UseFormReturn<CustomerFormValues, unknown, CreateCustomer>;

interface CustomerFieldsProps {
  form: CustomerForm;
  /** The customer that is being edited. */
  savedCustomer?: Customer;
  /** What the user can do with a likely duplicate. */
  duplicateAction?: { label: string; onPress: (customer: Customer) => void };
}

export const customerFieldLabels = {
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  defaultAddress: 'Address',
};

const matchedFieldNames = { email: 'email address', phone: 'phone number', name: 'name' };

function DuplicateNotices({ form, savedCustomer, duplicateAction }: CustomerFieldsProps): ReactNode {
  const { name, email, phone } = useWatch({ control: form.control });
  const changedValues = mapValues({ name, email, phone }, (value, field) =>
    value && value !== savedCustomer?.[field] ? value : undefined,
  );
  const duplicates = useDuplicateCustomers({ ...changedValues, excludedId: savedCustomer?.id });

  return duplicates.map(({ matchedField, ...customer }) => (
    <Banner
      key={customer.id}
      tone="warning"
      title={`A customer already has this ${matchedFieldNames[matchedField]}`}
      message={compact([customer.name, customer.defaultAddress || customer.phone || customer.email]).join(
        ' · ',
      )}
      action={
        duplicateAction && { label: duplicateAction.label, onPress: () => duplicateAction.onPress(customer) }
      }
    />
  ));
}

export function CustomerFields(props: CustomerFieldsProps): ReactNode {
  // Autofill would offer the details of the member of staff.
  const fieldProps = { control: props.form.control, autoComplete: 'off', autoCorrect: false } as const;

  function getNextFieldProps(
    nextField: keyof CustomerFormValues,
  ): Pick<TextFieldProps, 'enterKeyHint' | 'onSubmitEditing'> {
    return { enterKeyHint: 'next', onSubmitEditing: () => props.form.setFocus(nextField) };
  }

  return (
    <>
      <FormTextField
        {...fieldProps}
        name="name"
        label={customerFieldLabels.name}
        autoCapitalize="words"
        autoFocus={!props.savedCustomer}
        {...getNextFieldProps('phone')}
      />
      <FormTextField
        {...fieldProps}
        name="phone"
        label={`${customerFieldLabels.phone} (optional)`}
        inputMode="tel"
        {...getNextFieldProps('email')}
      />
      <FormTextField
        {...fieldProps}
        name="email"
        label={`${customerFieldLabels.email} (optional)`}
        inputMode="email"
        autoCapitalize="none"
        {...getNextFieldProps('defaultAddress')}
      />
      <DuplicateNotices {...props} />
      <FormTextField
        {...fieldProps}
        name="defaultAddress"
        label={`${customerFieldLabels.defaultAddress} (optional)`}
        hint="Filled in on new orders. Leave it empty if they always collect."
        autoCapitalize="words"
        multiline
      />
    </>
  );
}
