import type { ComponentType, ReactNode } from 'react';

import { ChunkPlaceholder } from '@/components/core';
import { useChunk } from '@/hooks/useChunk';

import type { ChartCanvasProps } from './types';

function importChart(): Promise<{ StackedBars: ComponentType<ChartCanvasProps> }> {
  return import('./StackedBars');
}

export function ChartCanvas(props: ChartCanvasProps): ReactNode {
  const chunk = useChunk(importChart);
  if (typeof chunk === 'object') return <chunk.StackedBars {...props} />;
  return <ChunkPlaceholder status={chunk} contentName="chart" />;
}
