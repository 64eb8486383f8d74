import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  FormChoiceChips,
  FormDateField,
  FormMoneyField,
  FormTextField,
  FormTimeField,
} from '@/components/core';

import { FieldPair } from '../FieldPair';
import { methodOptions } from '../orderAppearance';
import { sumValidLines, type OrderForm } from './orderFormValues';
import { PinField } from './PinField';

interface DeliveryFieldsProps {
  form: OrderForm;
  currency: string;
  canEditMethod?: boolean;
  canEditDestination?: boolean;
}

export function DeliveryFields({
  form,
  currency,
  canEditMethod = true,
  canEditDestination = true,
}: DeliveryFieldsProps): ReactNode {
  const { control } = form;
  const [method, customerName, deliveryWindow] = useWatch({
    control,
    name: ['fulfillmentMethod', 'customerName', 'deliveryWindow'],
  });
  // A window that is set stays visible under any method, so that its error can be seen and corrected.
  const hasWindowFields = method === 'own_delivery' || Boolean(deliveryWindow.start ?? deliveryWindow.end);

  function collectTotal(): void {
    form.setValue('amountDue', sumValidLines(form.getValues('lines')), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {canEditMethod && (
        <FormChoiceChips
          control={control}
          name="fulfillmentMethod"
          label="Delivery method"
          options={methodOptions}
        />
      )}
      {method !== 'pickup' && (
        <FormTextField
          control={control}
          name="shipAddress"
          label="Address"
          multiline
          isDisabled={!canEditDestination}
        />
      )}
      {canEditDestination && method === 'own_delivery' && <PinField form={form} />}
      {canEditDestination && (
        <>
          <FormTextField
            control={control}
            name="shipName"
            label="Recipient (optional)"
            placeholder={customerName}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="shipPhone"
            label="Recipient's phone (optional)"
            inputMode="tel"
          />
        </>
      )}
      <FormDateField control={control} name="dueDate" label="Due date (optional)" />
      {canEditDestination && hasWindowFields && (
        <FieldPair>
          <FormTimeField control={control} name="deliveryWindow.start" label="Not before" />
          <FormTimeField control={control} name="deliveryWindow.end" label="Not after" />
        </FieldPair>
      )}
      {canEditDestination && (
        <FormMoneyField
          control={control}
          name="amountDue"
          label="Amount to collect (optional)"
          hint="Leave it blank if the order is paid or invoiced."
          currency={currency}
          trailing={<Button variant="text" isCompact label="Use total" onPress={collectTotal} />}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="For the warehouse and the driver"
        multiline
      />
    </>
  );
}
