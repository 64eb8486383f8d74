import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { getDefaultExpectedDate } from '@/domain/purchasing/reorder';
import type { CreatePurchaseOrder } from '@/domain/purchasing/requests';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useProduct } from '@/hooks/useProducts';
import { useCreatePurchaseOrder, usePurchaseOrder } from '@/hooks/usePurchaseOrders';
import { useZodForm } from '@/hooks/useZodForm';

import { createFormLine, formSchema, getFormValues, type FormValues } from './formValues';
import { PurchaseOrderForm } from './PurchaseOrderForm';

const SCREEN_PROPS = { title: 'New purchase order', backHref: '/purchasing' };

function NewPurchaseOrderForm({ initialValues }: { initialValues?: Partial<FormValues> }): ReactNode {
  const createOrder = useCreatePurchaseOrder();
  const { defaultLocationId } = useDefaultLocation();
  const { today } = useBusinessClock();
  const form = useZodForm(formSchema, {
    supplier: '',
    locationId: defaultLocationId ?? '',
    note: '',
    lines: [],
    ...initialValues,
    reference: '',
    expectedDate: getDefaultExpectedDate(today),
  });

  async function handleSubmit(body: CreatePurchaseOrder): Promise<void> {
    const order = await createOrder.submit({ body }, { form });
    if (order) router.replace(`/purchase-order/${order.id}`);
  }

  return (
    <PurchaseOrderForm
      {...SCREEN_PROPS}
      submitLabel="Create purchase order"
      form={form}
      onSubmit={handleSubmit}
    />
  );
}

/** Starts empty, with product `productId`, or as a copy of purchase order `copyOf`. */
export function NewPurchaseOrderScreen({
  productId,
  copyOf,
}: {
  productId?: string;
  copyOf?: string;
}): ReactNode {
  const productQuery = useProduct(productId ?? null);
  const orderQuery = usePurchaseOrder(copyOf ?? null);
  const product = productQuery.data;

  if (orderQuery.data) return <NewPurchaseOrderForm initialValues={getFormValues(orderQuery.data)} />;
  if (product) {
    const lines = [createFormLine(product, Math.max(1, product.reorderPoint))];
    return <NewPurchaseOrderForm initialValues={{ supplier: product.supplier ?? '', lines }} />;
  }
  if (!productId && !copyOf) return <NewPurchaseOrderForm />;
  return (
    <ScreenLayout {...SCREEN_PROPS}>
      <QueryFallback query={copyOf ? orderQuery : productQuery} />
    </ScreenLayout>
  );
}
