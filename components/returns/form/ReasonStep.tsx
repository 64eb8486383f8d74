import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ActionBar, Button, FormChoiceChips, FormTextField, ListRow, ProgressSteps } from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import { sumQty } from '@/domain/common/quantities';
import type { Order } from '@/domain/orders/schemas';
import { SELECTABLE_RETURN_REASONS } from '@/domain/returns/reasons';
import type { ReturnLineInput } from '@/domain/returns/schemas';
import type { ReturnSubmission } from '@/hooks/returns/useReturnSubmission';
import { formatCount } from '@/lib/format';
import { createReasonOptions, getDetailsLabel } from '@/lib/validation/reasonForm';

import { summarizeConditions } from '../returnAppearance';
import { getStepLayoutProps, RETURN_STEPS } from './steps';

interface ReasonStepProps {
  order: Order;
  lines: readonly ReturnLineInput[];
  submission: ReturnSubmission;
  onBack: () => void;
}

const reasonOptions = createReasonOptions(SELECTABLE_RETURN_REASONS);

const submitButtons = [
  { action: 'save', label: 'Save', variant: 'secondary' },
  { action: 'check_in', label: 'Save and check in', variant: 'primary' },
] as const;

export function ReasonStep({ order, lines, submission, onBack }: ReasonStepProps): ReactNode {
  const { form, pendingAction, submitReturn } = submission;
  const { control } = form;
  const { errors } = useFormState({ control });
  const reason = useWatch({ control, name: 'reason' });

  return (
    <ScreenLayout
      {...getStepLayoutProps(order)}
      onBack={onBack}
      footer={
        <ActionBar errorMessage={errors.root?.message}>
          {submitButtons.map(({ action, ...buttonProps }) => (
            <Button
              key={action}
              {...buttonProps}
              isLoading={pendingAction === action}
              isDisabled={pendingAction !== null && pendingAction !== action}
              onPress={() => submitReturn(action)}
            />
          ))}
        </ActionBar>
      }
    >
      <ProgressSteps steps={RETURN_STEPS} currentIndex={RETURN_STEPS.indexOf('Reason')} />
      <ListRow
        isCard
        icon="inventory-2"
        title={formatCount(sumQty(lines), 'unit')}
        subtitle={summarizeConditions(lines)}
        onPress={onBack}
      />
      <FormChoiceChips control={control} name="reason" label="Reason" options={reasonOptions} />
      <FormTextField
        control={control}
        name="details"
        label={getDetailsLabel(reason)}
        placeholder="What the customer told us"
      />
      <FormLocationField control={control} name="locationId" label="Check in at" />
    </ScreenLayout>
  );
}
