import type { ComponentType, ReactNode } from 'react';

import { EmptyState, Skeleton } from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { useChunk } from '@/hooks/useChunk';
import { useIsOnline } from '@/hooks/useIsOnline';

function importPlannerScreen(): Promise<{ PlannerScreen: ComponentType }> {
  return import('./PlannerScreen');
}

/** Online, the usual cause is a release that has replaced the chunk, in a tab without a service worker. */
function ChunkFailure(): ReactNode {
  return useIsOnline() ? (
    <EmptyState
      icon="refresh"
      tone="warning"
      title="The planner didn't load"
      message="Loadbay may have been updated. Queued work is kept when you reload."
      action={{ label: 'Reload', onPress: () => window.location.reload() }}
    />
  ) : (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Planning needs a connection"
      message="This will load as soon as you have one."
    />
  );
}

/** Keeps the planner and its drag-and-drop library out of the initial bundle. */
export function PlannerScreen(): ReactNode {
  const chunk = useChunk(importPlannerScreen);
  if (typeof chunk === 'object') return <chunk.PlannerScreen />;
  return (
    <ScreenLayout title="Route Planner" backHref="/deliveries">
      {chunk === 'loading' ? <Skeleton /> : <ChunkFailure />}
    </ScreenLayout>
  );
}
