import { useState, type ReactNode } from 'react';

import { Banner, QueryFallback } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import type { CreatePurchaseOrder } from '@/domain/purchasing/requests';
import type { PurchaseOrder } from '@/domain/purchasing/schemas';
import { usePurchaseOrder, useUpdatePurchaseOrder } from '@/hooks/usePurchaseOrders';
import { useZodForm } from '@/hooks/useZodForm';
import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';
import { goBack } from '@/lib/navigation';

import { formSchema, getFormValues } from './formValues';
import { PurchaseOrderForm } from './PurchaseOrderForm';

function EditPurchaseOrderForm({ order, backHref }: { order: PurchaseOrder; backHref: string }): ReactNode {
  const updateOrder = useUpdatePurchaseOrder();
  const form = useZodForm(formSchema, getFormValues(order));
  const [loadedVersion, setLoadedVersion] = useState(order.version);
  const [isConflictReported, setIsConflictReported] = useState(false);

  function loadCurrentVersion(): void {
    form.reset(getFormValues(order));
    setLoadedVersion(order.version);
    setIsConflictReported(false);
  }

  function handleError(error: unknown): void {
    const isConflict = getProblem(error)?.code === 'stale_version';
    if (isConflict) setIsConflictReported(true);
    form.setError('root', {
      message: isConflict
        ? 'Not saved. Load their version, or save again to replace it.'
        : getErrorMessage(error),
    });
  }

  async function handleSubmit(fields: CreatePurchaseOrder): Promise<void> {
    const body = { ...fields, version: isConflictReported ? order.version : loadedVersion };
    const savedOrder = await updateOrder.submit(
      { params: { id: order.id }, body },
      { form, onError: handleError },
    );
    if (!savedOrder) return;
    setLoadedVersion(savedOrder.version);
    goBack(backHref);
  }

  return (
    <PurchaseOrderForm
      title={`Edit ${order.number}`}
      backHref={backHref}
      submitLabel="Save changes"
      form={form}
      savedLines={order.lines}
      banner={
        order.version !== loadedVersion &&
        !updateOrder.isPending && (
          <Banner
            tone="warning"
            message="Someone else has changed this purchase order."
            action={{ label: 'Load their version', onPress: loadCurrentVersion }}
          />
        )
      }
      onSubmit={handleSubmit}
    />
  );
}

export function EditPurchaseOrderScreen({ id }: { id: string }): ReactNode {
  const orderQuery = usePurchaseOrder(id);
  const backHref = `/purchase-order/${id}`;
  if (orderQuery.data) return <EditPurchaseOrderForm order={orderQuery.data} backHref={backHref} />;
  return (
    <ScreenLayout title="Edit purchase order" backHref={backHref}>
      <QueryFallback query={orderQuery} />
    </ScreenLayout>
  );
}
