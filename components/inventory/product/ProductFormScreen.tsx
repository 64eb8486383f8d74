import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';

import {
  ActionBar,
  Button,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  TileGrid,
} from '@/components/core';
import { FormBarcodeField } from '@/components/inventory/FormBarcodeField';
import { FormSupplierField } from '@/components/purchasing/FormSupplierField';
import { ScreenLayout, UnsavedChangesGuard } from '@/components/shell';
import type { CreateProduct, createProductSchema } from '@/domain/inventory/schemas';
import { useCompany } from '@/hooks/useCompany';

export type ProductFormValues = z.input<typeof createProductSchema>;

interface ProductFormScreenProps {
  title: string;
  backHref: string;
  control: Control<ProductFormValues, unknown, CreateProduct>;
  submitLabel: string;
  onSubmit: () => unknown;
}

export function ProductFormScreen({
  title,
  backHref,
  control,
  submitLabel,
  onSubmit,
}: ProductFormScreenProps): ReactNode {
  const currency = useCompany().data?.currency ?? '';
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  return (
    <ScreenLayout
      title={title}
      backHref={backHref}
      footer={
        <ActionBar errorMessage={errors.root?.message}>
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        </ActionBar>
      }
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="sku"
        label="SKU"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormBarcodeField control={control} name="barcode" label="Barcode (optional)" />
      <TileGrid columnCount={2}>
        <FormMoneyField control={control} name="unitPrice" label="Price" currency={currency} />
        <FormMoneyField control={control} name="unitCost" label="Cost (optional)" currency={currency} />
      </TileGrid>
      <FormNumberField
        control={control}
        name="reorderPoint"
        label="Reorder point"
        hint="A location is low on stock when it has this many available, or fewer."
      />
      <FormSupplierField control={control} name="supplier" label="Supplier (optional)" />
      <FormTextField control={control} name="description" label="Description (optional)" multiline />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScreenLayout>
  );
}
