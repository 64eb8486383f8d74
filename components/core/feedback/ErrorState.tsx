import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/messages';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title = "Couldn't load this" }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
