import type { ReactNode } from 'react';

import { StatusChip } from '@/components/core';
import { statuses } from '@/constants';
import type { PurchaseOrderSummary } from '@/domain/purchasing/schemas';
import { useHasQueuedReceipt } from '@/hooks/usePurchaseOrders';

export function PurchaseOrderChips({ order }: { order: PurchaseOrderSummary }): ReactNode {
  const hasQueuedReceipt = useHasQueuedReceipt(order.id);
  return (
    <>
      <StatusChip {...statuses.purchaseOrder[order.status]} />
      {hasQueuedReceipt && <StatusChip {...statuses.flag.queued} />}
    </>
  );
}
