import type { EmptyStateProps } from '@/components/core';
import type { LineFilters } from '@/hooks/stocktakes/useStocktakes';

export const LINE_VIEW_NAMES = ['all', 'uncounted', 'variances'] as const;
export type LineViewName = (typeof LINE_VIEW_NAMES)[number];

interface LineView {
  label: string;
  filters: LineFilters;
  empty: EmptyStateProps;
}

export const lineViews: Record<LineViewName, LineView> = {
  all: {
    label: 'All',
    filters: {},
    empty: {
      icon: 'inventory-2',
      title: 'Nothing is recorded here yet',
      message: 'Each product is listed once it has been counted.',
    },
  },
  uncounted: {
    label: 'Not counted',
    filters: { status: ['uncounted', 'recount'] },
    empty: { icon: 'check-circle', tone: 'success', title: 'Nothing left to count' },
  },
  variances: {
    label: 'Differences',
    filters: { status: ['variance', 'zeroed'], sort: 'variance' },
    empty: {
      icon: 'check-circle',
      tone: 'success',
      title: 'No differences',
      message: 'A product appears here when its count differs from the recorded stock.',
    },
  },
};
