import { uniq } from 'es-toolkit';
import type { ComponentType, ReactNode } from 'react';

import { FormChoiceChips, FormRadioGroup, FormSelectField, FormTextField } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { methodOptions } from '@/components/orders/orderAppearance';
import type { ConnectionType } from '@/domain/imports/connections';
import { channelSchema } from '@/domain/orders/schemas';
import { createEnumOptions } from '@/lib/format';

import { AccessStep, type StepProps } from './AccessStep';
import { formatSchedule, typeAppearances } from './connectionAppearance';
import type { ConnectionFormValues } from './connectionForm';
import { dateOrderOptions, decimalSeparatorOptions } from '../notationOptions';

const typeOptions = Object.entries(typeAppearances).map(([value, appearance]) => ({ value, ...appearance }));

interface FormStep {
  title: string;
  fields: (keyof ConnectionFormValues)[];
  Fields: ComponentType<StepProps>;
}

function ShopStep({ form: { control }, connection }: StepProps): ReactNode {
  return (
    <>
      <FormTextField control={control} name="name" label="Shop name" autoCapitalize="words" />
      {!connection && (
        <FormRadioGroup control={control} name="type" label="Orders come from" options={typeOptions} />
      )}
    </>
  );
}

function OrdersStep({ form: { control, getValues }, connection }: StepProps): ReactNode {
  const type = getValues('type');
  const intervals = uniq([5, 15, 60, 0, connection?.intervalMinutes ?? 0]);
  const scheduleOptions = intervals.map((minutes) => ({
    value: String(minutes),
    label: formatSchedule(minutes),
  }));
  return (
    <>
      <FormChoiceChips
        control={control}
        name="fulfillmentMethod"
        label="Send its orders by"
        options={methodOptions}
      />
      <FormLocationField control={control} name="fulfillmentLocationId" label="Send them from" />
      {type !== 'file' && (
        <FormSelectField
          control={control}
          name="intervalMinutes"
          label="Fetch orders"
          options={scheduleOptions}
        />
      )}
      {!connection && (
        <>
          <FormChoiceChips
            control={control}
            name="channel"
            label="Channel"
            options={createEnumOptions(channelSchema.options)}
          />
          <FormTextField
            control={control}
            name="code"
            label="Short code"
            hint="Tells this shop's order numbers from another's. The channel and code can't be changed later."
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      {type === 'feed' && (
        <>
          <FormSelectField
            isClearable
            control={control}
            name="dateOrder"
            label="Dates (optional)"
            placeholder="Work out from the feed"
            options={dateOrderOptions}
          />
          <FormSelectField
            isClearable
            control={control}
            name="decimalSeparator"
            label="Numbers (optional)"
            placeholder="Work out from the feed"
            options={decimalSeparatorOptions}
          />
        </>
      )}
    </>
  );
}

const shopStep: FormStep = { title: 'Shop', fields: ['name', 'type'], Fields: ShopStep };
const accessStep: FormStep = { title: 'Access', fields: ['url', 'credentials'], Fields: AccessStep };
const ordersStep: FormStep = {
  title: 'Orders',
  fields: ['fulfillmentLocationId', 'code'],
  Fields: OrdersStep,
};

export function getFormSteps(type: ConnectionType): [FormStep, ...FormStep[]] {
  return type === 'file' ? [shopStep, ordersStep] : [shopStep, accessStep, ordersStep];
}
