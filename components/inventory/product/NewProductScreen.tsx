import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { extractProductCode } from '@/domain/inventory/productCodes';
import { createProductSchema } from '@/domain/inventory/schemas';
import { useCreateProduct } from '@/hooks/useProducts';
import { useZodForm } from '@/hooks/useZodForm';

import { ProductFormScreen } from './ProductFormScreen';

export function NewProductScreen({ barcode = '' }: { barcode?: string }): ReactNode {
  const createProduct = useCreateProduct();
  const form = useZodForm(createProductSchema, {
    name: '',
    sku: '',
    barcode: extractProductCode(barcode),
    unitPrice: '',
    unitCost: '',
    reorderPoint: 0,
    supplier: '',
    description: '',
  });

  const handleSubmit = form.handleSubmit(async (body) => {
    const product = await createProduct.submit({ body }, { form });
    if (product) router.replace(`/product/${product.id}`);
  });

  return (
    <ProductFormScreen
      title="New product"
      backHref="/inventory"
      control={form.control}
      submitLabel="Create product"
      onSubmit={handleSubmit}
    />
  );
}
