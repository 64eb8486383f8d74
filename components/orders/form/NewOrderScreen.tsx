import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import {
  ActionBar,
  Banner,
  Button,
  ConfirmDialog,
  IconButton,
  ProgressSteps,
  QueryView,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useCompany } from '@/hooks/useCompany';
import { useCustomer } from '@/hooks/useCustomers';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useOrder } from '@/hooks/useOrders';
import { formatCount, formatEnumLabel } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { DeliveryFields } from './DeliveryFields';
import { LineFields } from './LineFields';
import { OrderCustomerFields } from './OrderCustomerFields';
import { createBlankValues, getCopyValues, type OrderValues } from './orderFormValues';
import { OrderReview } from './OrderReview';
import { useLineSupply } from './useLineSupply';
import { entryStepSchema, useOrderEntry, type OrderEntry } from './useOrderEntry';

const STEPS = entryStepSchema.options;

function ReviewActionBar({ entry }: { entry: OrderEntry }): ReactNode {
  const { form, errorMessage, isSaving, submitOrder } = entry;
  const allowBackorder = useLineSupply(form).shortages.length > 0;
  return (
    <ActionBar errorMessage={errorMessage}>
      <Button variant="secondary" label="Create" isDisabled={isSaving} onPress={() => submitOrder()} />
      <Button
        label={allowBackorder ? 'Create backorder' : 'Create and confirm'}
        isLoading={isSaving}
        onPress={() => submitOrder({ allowBackorder })}
      />
    </ActionBar>
  );
}

function RestoredDraftBanner({ entry }: { entry: OrderEntry }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon="history"
        message={`Your unfinished order for ${entry.form.getValues('customerName') || 'a customer'} was kept.`}
        action={{ label: 'Start again', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Discard the unfinished order?"
        message="What you entered will be lost."
        confirmLabel="Discard"
        onConfirm={entry.discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

interface OrderEntryFormProps {
  draftKey: string;
  initialValues: OrderValues;
  currency: string;
  subtitle: string | undefined;
}

function OrderEntryForm({ draftKey, initialValues, currency, subtitle }: OrderEntryFormProps): ReactNode {
  const entry = useOrderEntry(draftKey, initialValues);
  const { form, step, openStep } = entry;
  const scrollRef = useRef<ScrollView>(null);
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  return (
    <ScreenLayout
      title="New order"
      subtitle={subtitle}
      backHref="/orders"
      onBack={previousStep && (() => openStep(previousStep))}
      actions={
        previousStep && <IconButton icon="close" label="Finish later" onPress={() => goBack('/orders')} />
      }
      scrollRef={scrollRef}
      footer={
        nextStep ? (
          <ActionBar>
            <Button label={`Next: ${nextStep}`} onPress={() => entry.completeStep(nextStep)} />
          </ActionBar>
        ) : (
          <ReviewActionBar entry={entry} />
        )
      }
    >
      <ProgressSteps steps={STEPS.map(formatEnumLabel)} currentIndex={stepIndex} />
      {entry.isRestored && <RestoredDraftBanner entry={entry} />}
      {step === 'customer' && <OrderCustomerFields form={form} />}
      {step === 'items' && <LineFields form={form} currency={currency} />}
      {step === 'delivery' && <DeliveryFields form={form} currency={currency} />}
      {step === 'review' && <OrderReview form={form} currency={currency} onOpenStep={openStep} />}
    </ScreenLayout>
  );
}

export function NewOrderScreen({ customerId, copyOf }: { customerId?: string; copyOf?: string }): ReactNode {
  const { defaultLocationId } = useDefaultLocation();
  const companyQuery = useCompany();
  const originalQuery = useOrder(copyOf);
  const customerQuery = useCustomer(customerId);
  const original = originalQuery.data;
  const currency = companyQuery.data?.currency;

  const sourceQuery = (copyOf && originalQuery) || (customerId && customerQuery) || companyQuery;
  if (!currency || !sourceQuery.data) {
    return (
      <ScreenLayout title="New order" backHref="/orders">
        <QueryView<object> query={currency ? sourceQuery : companyQuery}>{() => null}</QueryView>
      </ScreenLayout>
    );
  }

  const initialValues = original
    ? getCopyValues(original, currency)
    : createBlankValues(defaultLocationId, customerQuery.data);
  const omittedLineCount = (original?.lines.length ?? 0) - initialValues.lines.length;
  const omissionNote =
    omittedLineCount > 0 ? `, without ${formatCount(omittedLineCount, 'unknown SKU')}` : '';
  const draftKey = `order:${copyOf ?? customerId ?? 'new'}`;
  return (
    <OrderEntryForm
      key={draftKey}
      draftKey={draftKey}
      initialValues={initialValues}
      currency={currency}
      subtitle={original && `Copy of ${original.number}${omissionNote}`}
    />
  );
}
