import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormChoiceChips, FormTextField, PickerField } from '@/components/core';
import { CustomerPicker } from '@/components/customers/CustomerPicker';
import type { Customer } from '@/domain/customers/schemas';
import type { Channel } from '@/domain/orders/schemas';
import { createEnumOptions } from '@/lib/format';

import { getCustomerValues, type OrderForm } from './orderFormValues';

const channelOptions = createEnumOptions<Channel>(['phone', 'store', 'web', 'marketplace']);

interface OrderCustomerFieldsProps {
  form: OrderForm;
  canEditCustomer?: boolean;
  canEditChannel?: boolean;
}

export function OrderCustomerFields({
  form,
  canEditCustomer = true,
  canEditChannel = true,
}: OrderCustomerFieldsProps): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'customerId' });
  const customerName = useWatch({ control, name: 'customerName' });
  const [isPickerOpen, setIsPickerOpen] = useState(field.value === '');

  /** The destination goes with the customer, so that one customer's goods never reach another's address. */
  function handleSelect(customer: Customer): void {
    if (customer.id === field.value) return;
    const values = getCustomerValues(customer);
    field.onChange(values.customerId);
    form.setValue('customerName', values.customerName);
    form.setValue('shipAddress', values.shipAddress);
    form.setValue('shipName', null);
    form.setValue('shipPhone', null);
  }

  return (
    <>
      <PickerField
        label="Customer"
        icon="search"
        placeholder="Find or add a customer"
        valueText={customerName}
        errorMessage={fieldState.error?.message}
        isDisabled={!canEditCustomer}
        onPress={() => setIsPickerOpen(true)}
      />
      {canEditChannel && (
        <FormChoiceChips control={control} name="channel" label="Channel" options={channelOptions} />
      )}
      <FormTextField
        control={control}
        name="customerReference"
        label="Their reference (optional)"
        placeholder="Such as their PO number"
      />
      <CustomerPicker isOpen={isPickerOpen} onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}
