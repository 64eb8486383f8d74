import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import { formatListSize } from '@/components/inventory/scanList';
import type { ScanList } from '@/lib/inventory/scanList';

export function CountDraftBanner({ stocktakeId, list }: { stocktakeId: string; list: ScanList }): ReactNode {
  return (
    <Banner
      tone="warning"
      title="Your counts aren't saved"
      message={formatListSize(list)}
      action={{ label: 'Continue', onPress: () => router.push(`/stocktake/${stocktakeId}/count`) }}
    />
  );
}
