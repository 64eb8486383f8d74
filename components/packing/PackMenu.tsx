import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MenuAction } from '@/components/core';
import { ScanDraftMenu } from '@/components/scanner';
import type { Order } from '@/domain/orders/schemas';
import type { PackBatch } from '@/hooks/packing/usePackData';
import { deletePackDraft, getStoredPackDraft } from '@/hooks/packing/usePackDraft';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { formatCount } from '@/lib/format';
import { getPackedOrders } from '@/lib/packing/totes';
import { useDraftStore } from '@/store/drafts';

interface PackMenuProps {
  order: Order;
  batch: PackBatch;
  isConfirmingClear: boolean;
  onConfirmingClearChange: (isConfirming: boolean) => void;
  onCleared: () => void;
}

export function PackMenu({
  order,
  batch: { pickList, totes },
  onCleared,
  ...menuProps
}: PackMenuProps): ReactNode {
  const hasDraft = useDraftStore((drafts) => getStoredPackDraft(order.id, drafts) !== undefined);
  const { printLabels } = usePrintLabels();
  const packingSlips = usePrintDocument('renderPackingSlips');
  const packedIds = getPackedOrders(totes).map(({ id }) => id);

  function clearDraft(): void {
    deletePackDraft(order.id);
    onCleared();
  }

  const actions: (MenuAction | false | undefined)[] = [
    { label: 'View order', icon: 'receipt-long', onPress: () => router.push(`/order/${order.id}`) },
    pickList && {
      label: 'View pick list',
      icon: 'checklist',
      onPress: () => router.dismissTo(`/pick-list/${pickList.id}`),
    },
    packedIds.length > 0 && {
      label: 'Print all labels',
      icon: 'print',
      description: formatCount(packedIds.length, 'packed order'),
      onPress: () => printLabels(packedIds),
    },
    packedIds.length > 0 && {
      label: 'Print all packing slips',
      icon: 'description',
      onPress: () => packingSlips.print({ query: { orderIds: packedIds } }),
    },
  ];
  return <ScanDraftMenu {...menuProps} actions={compact(actions)} hasDraft={hasDraft} onClear={clearDraft} />;
}
