import type { ComponentType, ReactNode } from 'react';

import { EmptyState, Skeleton } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useChunk } from '@/hooks/useChunk';

function importPlannerScreen(): Promise<{ PlannerScreen: ComponentType }> {
  return import('./PlannerScreen');
}

/** Keeps the planner and its drag-and-drop library out of the initial bundle. */
export function PlannerScreen(): ReactNode {
  const chunk = useChunk(importPlannerScreen);
  if (typeof chunk === 'object') return <chunk.PlannerScreen />;
  return (
    <ScreenLayout title="Route Planner" backHref="/deliveries">
      {chunk === 'loading' ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="Planning needs a connection"
          message="This will load as soon as you have one."
        />
      )}
    </ScreenLayout>
  );
}
