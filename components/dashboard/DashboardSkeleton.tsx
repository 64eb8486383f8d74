import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SkeletonBlock, Stack, TileGrid } from '@/components/core';
import { radius } from '@/constants';

export function DashboardSkeleton({ hasOrderCards }: { hasOrderCards: boolean }): ReactNode {
  return (
    <Stack gap="lg" role="progressbar" aria-label="Loading">
      {hasOrderCards && <SkeletonBlock height={280} borderRadius={radius.card} />}
      <TileGrid>
        {range(hasOrderCards ? 5 : 2).map((tileIndex) => (
          <SkeletonBlock key={tileIndex} height={148} borderRadius={radius.tile} />
        ))}
      </TileGrid>
    </Stack>
  );
}
