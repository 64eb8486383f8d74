import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import type { StockDraftSummary } from '@/hooks/inventory/useStockDrafts';
import { useLocations } from '@/hooks/useLocations';
import { formatCount } from '@/lib/format';

import { openStockTask, stockTasks } from './stockTasks';

export function StockDraftBanners({ drafts }: { drafts: readonly StockDraftSummary[] }): ReactNode {
  const locations = useLocations().data;
  return drafts.map(({ task, locationId, lineCount }) => {
    const location = locations?.find(({ id }) => id === locationId);
    return (
      <Banner
        key={task + locationId}
        icon={stockTasks[task].icon}
        title={`Unfinished ${stockTasks[task].noun}`}
        message={formatCount(lineCount, 'product') + (location ? ` at ${location.name}` : '')}
        action={{ label: 'Continue', onPress: () => openStockTask(task, { locationId }) }}
      />
    );
  });
}
