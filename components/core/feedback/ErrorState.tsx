import type { ReactNode } from 'react';

import { getProblem } from '@/lib/errors';
import { getErrorMessage } from '@/lib/messages';

import { EmptyState } from './EmptyState';
import { NotFoundState } from './NotFoundState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title = "Couldn't load this" }: ErrorStateProps): ReactNode {
  if (getProblem(error)?.code === 'not_found') return <NotFoundState />;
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
