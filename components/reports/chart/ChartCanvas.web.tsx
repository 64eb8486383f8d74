import type { ComponentType, ReactNode } from 'react';

import { Stack, Text } from '@/components/core';
import { useChunk } from '@/hooks/useChunk';

import type { ChartCanvasProps } from './types';

function importChart(): Promise<{ StackedBars: ComponentType<ChartCanvasProps> }> {
  return import('./StackedBars');
}

export function ChartCanvas(props: ChartCanvasProps): ReactNode {
  const chunk = useChunk(importChart);
  if (typeof chunk === 'object') return <chunk.StackedBars {...props} />;
  return (
    <Stack align="center" justify="center" isFlexible>
      {chunk === 'failed' && <Text color="muted">The chart needs a connection.</Text>}
    </Stack>
  );
}
