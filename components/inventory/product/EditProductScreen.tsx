import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { createProductSchema, type Product } from '@/domain/inventory/schemas';
import { useProduct, useUpdateProduct } from '@/hooks/useProducts';
import { useZodForm } from '@/hooks/useZodForm';
import { goBack } from '@/lib/navigation';

import { ProductFormScreen, type ProductFormValues } from './ProductFormScreen';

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

  // Another user's edit replaces the fields that this user has not changed, so that saving does not revert it.
  const mergeProduct = useEffectEvent(() =>
    form.reset(getFormValues(product), { keepDirtyValues: true, keepDirty: true, keepErrors: true }),
  );
  useEffect(() => mergeProduct(), [version]);

  const handleSubmit = form.handleSubmit(async (values) => {
    const savedProduct = await updateProduct.submit(
      { params: { id }, body: { ...values, version } },
      { form },
    );
    if (savedProduct) goBack(`/product/${id}`);
  });

  return (
    <ProductFormScreen
      title={TITLE}
      backHref={`/product/${id}`}
      control={form.control}
      submitLabel="Save changes"
      onSubmit={handleSubmit}
    />
  );
}

export function EditProductScreen({ id }: { id: string }): ReactNode {
  const query = useProduct(id);
  if (query.data) return <EditProductForm product={query.data} />;
  return (
    <ScreenLayout title={TITLE} backHref={`/product/${id}`} width="form">
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
