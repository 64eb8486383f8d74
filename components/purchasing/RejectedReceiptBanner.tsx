import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import { useHasRejectedReceipt } from '@/hooks/usePurchaseOrders';

export function RejectedReceiptBanner({ poId }: { poId: string }): ReactNode {
  if (!useHasRejectedReceipt(poId)) return null;
  return (
    <Banner
      tone="danger"
      icon="sync-problem"
      message="A receipt was not saved."
      action={{ label: 'Review', onPress: () => router.navigate('/sync-problems') }}
    />
  );
}
