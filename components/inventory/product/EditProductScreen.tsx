import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { createProductSchema, type CreateProduct, type Product } from '@/domain/inventory/schemas';
import { useProduct, useUpdateProduct } from '@/hooks/useProducts';
import { useZodForm } from '@/hooks/useZodForm';
import { goBack } from '@/lib/navigation';

import { ProductFormScreen, type ProductFormValues } from './ProductFormScreen';

type FieldName = keyof ProductFormValues;

const TITLE = 'Edit product';

function getFormValues(product: Product): ProductFormValues {
  const { name, sku, barcode, unitPrice, unitCost, reorderPoint, supplier, description } = product;
  return {
    name,
    sku,
    unitPrice,
    reorderPoint,
    description,
    barcode: barcode ?? '',
    unitCost: unitCost ?? '',
    supplier: supplier ?? '',
  };
}

function EditProductForm({ product }: { product: Product }): ReactNode {
  const { id, version } = product;
  const updateProduct = useUpdateProduct();
  const form = useZodForm(createProductSchema, getFormValues(product));
  const baseValuesRef = useRef(getFormValues(product));
  const conflictingNamesRef = useRef(new Set<FieldName>());

  // Another user's edit replaces the fields that this user has not changed, so that saving does not revert it.
  const mergeProduct = useEffectEvent(() => {
    const savedValues = getFormValues(product);
    for (const name of Object.keys(savedValues) as FieldName[]) {
      const values = [baseValuesRef.current[name], savedValues[name], form.getValues(name)];
      if (new Set(values).size === values.length) conflictingNamesRef.current.add(name);
    }
    baseValuesRef.current = savedValues;
    form.reset(savedValues, { keepDirtyValues: true, keepDirty: true, keepErrors: true });
  });
  useEffect(() => mergeProduct(), [version]);

  /** Shows the other user's value at each field that both changed. Returns whether there was any. */
  function reportConflicts(): boolean {
    const names = [...conflictingNamesRef.current];
    conflictingNamesRef.current.clear();
    for (const name of names) {
      const savedValue = baseValuesRef.current[name];
      const change = savedValue === '' ? 'cleared this' : `changed this to “${savedValue}”`;
      form.setError(
        name,
        { message: `Someone else has just ${change}. Save again to use yours.` },
        { shouldFocus: true },
      );
    }
    return names.length > 0;
  }

  async function saveChanges(values: CreateProduct): Promise<void> {
    if (reportConflicts()) return;
    const savedProduct = await updateProduct.submit(
      { params: { id }, body: { ...values, version } },
      { form },
    );
    if (savedProduct) goBack(`/product/${id}`);
  }

  return (
    <ProductFormScreen
      title={TITLE}
      backHref={`/product/${id}`}
      control={form.control}
      submitLabel="Save changes"
      onSubmit={() => form.handleSubmit(saveChanges)()}
    />
  );
}

export function EditProductScreen({ id }: { id: string }): ReactNode {
  const query = useProduct(id);
  if (query.data) return <EditProductForm product={query.data} />;
  return (
    <ScreenLayout title={TITLE} backHref={`/product/${id}`}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
