import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import {
  ActionBar,
  Button,
  FormDateField,
  FormTextField,
  getRecordKey,
  Text,
  VirtualList,
} from '@/components/core';
import { createActiveProductHandler, ProductPicker } from '@/components/inventory';
import { FormLocationField } from '@/components/locations';
import { FormSupplierField } from '@/components/purchasing/FormSupplierField';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import type { InventoryItem, Product } from '@/domain/inventory/schemas';
import { getMinimumQtyOrdered, sumLineCosts } from '@/domain/purchasing/purchaseOrders';
import {
  createPurchaseOrderSchema,
  orderedLineSchema,
  type CreatePurchaseOrder,
} from '@/domain/purchasing/requests';
import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatCount, joinDetails } from '@/lib/format';

import { FormLineCard } from './FormLineCard';
import { createFormLine, type FormControl, type formSchema, type FormValues } from './formValues';

const LABELS = {
  supplier: 'Supplier',
  locationId: 'Deliver to',
  expectedDate: 'Expected date',
  reference: 'Reference',
  note: 'Note',
};

interface PurchaseOrderFormProps {
  title: string;
  backHref: string;
  submitLabel: string;
  form: UseFormReturn<FormValues, unknown, z.output<typeof formSchema>>;
  /** The stored lines of the order that is being edited. */
  savedLines?: readonly PurchaseOrderLine[];
  banner?: ReactNode;
  onSubmit: (body: CreatePurchaseOrder) => Promise<void>;
}

/** Names the first invalid field, which in a long order can be out of view. */
function TotalsBar({ control, children }: { control: FormControl; children: ReactNode }): ReactNode {
  const lines = useWatch({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const formatAmount = useMoneyFormatter();
  const totalCost = sumLineCosts(compact(lines.map((line) => orderedLineSchema.safeParse(line).data)));
  const invalidFieldName =
    Object.entries(LABELS).find(([name]) => name in errors)?.[1] ??
    lines.find((_, lineIndex) => errors.lines?.[lineIndex])?.name;
  const linesMessage =
    errors.lines && lines.length === 0
      ? 'Add at least one product'
      : (errors.lines?.root ?? errors.lines)?.message;
  return (
    <ActionBar
      hint={
        lines.length > 0
          ? joinDetails([formatCount(lines.length, 'product'), totalCost && formatAmount(totalCost)])
          : null
      }
      errorMessage={errors.root?.message ?? (invalidFieldName ? `Check “${invalidFieldName}”` : linesMessage)}
    >
      {children}
    </ActionBar>
  );
}

export function PurchaseOrderForm({
  title,
  backHref,
  submitLabel,
  form,
  savedLines,
  banner,
  onSubmit,
}: PurchaseOrderFormProps): ReactNode {
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const locationId = useWatch({ control, name: 'locationId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minQuantities = useMemo(
    () => new Map(savedLines?.map((line) => [line.productId, getMinimumQtyOrdered(line)])),
    [savedLines],
  );
  const handleSubmit = form.handleSubmit((values) => onSubmit(createPurchaseOrderSchema.parse(values)));

  function addProduct(item: InventoryItem | Product, qty: number): void {
    const { supplier, lines } = form.getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    if (!supplier && item.supplier) form.setValue('supplier', item.supplier, options);
    const line = lines.find(({ productId }) => productId === item.id);
    if (line) form.setValue(`lines.${lines.indexOf(line)}.qtyOrdered`, (line.qtyOrdered || 0) + qty, options);
    else append(createFormLine(item, qty), { shouldFocus: false });
  }
  useToastScanner(createActiveProductHandler(addProduct));

  return (
    <ScreenLayout
      title={title}
      backHref={backHref}
      isScrollable={false}
      toolbar={banner}
      footer={
        <TotalsBar control={control}>
          <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void handleSubmit()} />
        </TotalsBar>
      }
    >
      <VirtualList
        items={fields}
        getItemKey={getRecordKey}
        renderItem={({ id, productId, name, sku }, lineIndex) => (
          <FormLineCard
            key={id}
            control={control}
            lineIndex={lineIndex}
            name={name}
            sku={sku}
            minQty={minQuantities.get(productId) ?? 0}
            onRemove={remove}
          />
        )}
        header={
          <>
            <FormSupplierField control={control} name="supplier" label={LABELS.supplier} />
            <FormLocationField control={control} name="locationId" label={LABELS.locationId} />
            <FormDateField control={control} name="expectedDate" label={LABELS.expectedDate} />
            <Text role="heading" aria-level={2} variant="labelSmall" color="muted">
              Products
            </Text>
          </>
        }
        footer={
          <>
            <Button variant="outlined" icon="add" label="Add product" onPress={() => setIsPickerOpen(true)} />
            <FormTextField
              control={control}
              name="reference"
              label={`${LABELS.reference} (optional)`}
              hint="The supplier's quote or order number."
            />
            <FormTextField
              control={control}
              name="note"
              label={`${LABELS.note} (optional)`}
              multiline
              hint="Printed on the order, and shown when receiving."
            />
          </>
        }
      />
      <ProductPicker
        isOpen={isPickerOpen}
        locationId={locationId}
        onSelect={addProduct}
        onClose={() => setIsPickerOpen(false)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScreenLayout>
  );
}
