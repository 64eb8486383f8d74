import type { ReactNode } from 'react';

import { EmptyState } from '@/components/core';
import { updateReportFilters, useReportFilterStore } from '@/store/reportFilters';

const showAllLocations = {
  label: 'Show all locations',
  onPress: () => updateReportFilters({ locationId: undefined }),
};

export function EmptyReport({ title }: { title: string }): ReactNode {
  const hasLocation = useReportFilterStore((filters) => filters.locationId !== undefined);
  return (
    <EmptyState
      icon="bar-chart"
      title={title}
      message={hasLocation ? 'Try other dates or another location.' : 'Try other dates.'}
      action={hasLocation ? showAllLocations : undefined}
    />
  );
}
