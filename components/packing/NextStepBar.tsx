import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar, Button } from '@/components/core';
import { PICKING_HREF } from '@/components/picking/pickingAppearance';
import { isAwaitingOwnLabel } from '@/domain/orders/rules';
import type { Order } from '@/domain/orders/schemas';
import { PACKED_STATUSES } from '@/domain/orders/transitions';
import type { PackBatch } from '@/hooks/packing/usePackData';
import { useOpenTab } from '@/hooks/useOpenTab';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { usePermission } from '@/hooks/useSession';
import { getPackedOrders } from '@/lib/packing/totes';

interface NextStepBarProps {
  order: Order;
  batch: PackBatch;
  isSubmitting: boolean;
  onOpenOrder: (id: string) => void;
}

/** The footer of an order that is not being scanned. After a batch's last tote, it acts on the whole batch. */
export function NextStepBar({
  order,
  batch: { totes, currentTote, nextTote },
  isSubmitting,
  onOpenOrder,
}: NextStepBarProps): ReactNode {
  const { printLabels, isPrinting } = usePrintLabels();
  const canDispatch = usePermission('warehouse.operate');
  const openTab = useOpenTab();
  const isBatchFinished = currentTote !== undefined && !nextTote;
  const packedOrders = isBatchFinished
    ? getPackedOrders(totes)
    : [order].filter(({ status }) => PACKED_STATUSES.includes(status));
  const labelledOrder = packedOrders.find(({ status }) => status === 'labelled');
  const isCreatingLabel = isSubmitting || packedOrders.some(isAwaitingOwnLabel);
  const orderPrintLabel = order.fulfillmentMethod === 'carrier' ? 'Print box marks' : 'Print label';

  function renderMainButton(): ReactNode {
    if (nextTote)
      return (
        <Button label={`Next: tote ${nextTote.toteNumber}`} onPress={() => onOpenOrder(nextTote.orderId)} />
      );
    if (labelledOrder && canDispatch)
      return (
        <Button
          label="Dispatch"
          onPress={() =>
            isBatchFinished
              ? openTab('/warehouse?section=dispatch')
              : router.replace(`/dispatch/${labelledOrder.id}`)
          }
        />
      );
    return (
      <Button
        label="Done"
        isDisabled={isCreatingLabel && canDispatch}
        onPress={() => openTab(isBatchFinished && canDispatch ? PICKING_HREF : '/orders')}
      />
    );
  }

  return (
    <ActionBar hint={isCreatingLabel ? 'Creating the label…' : null}>
      {packedOrders.length > 0 && (
        <Button
          variant="secondary"
          label={isBatchFinished ? 'Print all labels' : orderPrintLabel}
          isDisabled={isCreatingLabel}
          isLoading={isPrinting}
          onPress={() => printLabels(packedOrders.map(({ id }) => id))}
        />
      )}
      {renderMainButton()}
    </ActionBar>
  );
}
