import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface NoMatchesStateProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  onClearSearch: () => void;
}

export function NoMatchesState({ onClearSearch, ...texts }: NoMatchesStateProps): ReactNode {
  return (
    <EmptyState
      {...texts}
      icon="search-off"
      action={{ label: 'Clear search', variant: 'secondary', onPress: onClearSearch }}
    />
  );
}
