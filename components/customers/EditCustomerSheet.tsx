import { useState, type ReactNode } from 'react';

import { FormSheet } from '@/components/core';
import { createCustomerSchema, type Customer } from '@/domain/customers/schemas';
import { fetchCustomer, useUpdateCustomer } from '@/hooks/useCustomers';
import { useZodForm } from '@/hooks/useZodForm';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

import { customerFieldLabels, CustomerFields, type CustomerFormValues } from './CustomerFields';

interface EditCustomerSheetProps {
  customer: Customer;
  onClose: () => void;
}

function createFormValues({ name, email, phone, defaultAddress }: Customer): CustomerFormValues {
  return { name, email: email ?? '', phone: phone ?? '', defaultAddress };
}

export function EditCustomerSheet({ customer, onClose }: EditCustomerSheetProps): ReactNode {
  // `customer` follows the server. The edit must carry the version that the user has seen.
  const [baseCustomer, setBaseCustomer] = useState(customer);
  const updateCustomer = useUpdateCustomer();
  const form = useZodForm(createCustomerSchema, createFormValues(baseCustomer));

  /** Copies the other edit into the fields that this user left unchanged, and lists what it changed. */
  async function mergeConcurrentEdit(message: string): Promise<void> {
    const latestCustomer = await fetchCustomer(customer.id).catch(() => baseCustomer);
    const changedFields = createCustomerSchema
      .keyof()
      .options.filter((field) => latestCustomer[field] !== baseCustomer[field]);
    for (const field of changedFields) {
      if (form.getValues(field) === (baseCustomer[field] ?? ''))
        form.setValue(field, latestCustomer[field] ?? '');
    }
    setBaseCustomer(latestCustomer);
    const changes = changedFields.map(
      (field) => `${customerFieldLabels[field]} is now: ${latestCustomer[field] || 'empty'}`,
    );
    form.setError('root', { message: [message, ...changes].join('\n') });
  }

  function handleError(error: unknown): void {
    const message = getErrorMessage(error);
    form.setError('root', { message });
    if (getProblem(error)?.code === 'stale_version') void mergeConcurrentEdit(message);
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    const request = { params: { id: customer.id }, body: { ...values, version: baseCustomer.version } };
    if (!(await updateCustomer.submit(request, { form, onError: handleError }))) return;
    showToast({ title: 'Customer saved' });
    onClose();
  });

  return (
    <FormSheet
      title="Edit customer"
      control={form.control}
      submitLabel="Save changes"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <CustomerFields form={form} savedCustomer={baseCustomer} />
    </FormSheet>
  );
}
