import type { ReactNode } from 'react';

import { TileGrid } from '@/components/core';

import { useIsCompact } from './useIsCompact';

/** The longest values that fit a quarter of a desktop pane and half of a phone. */
const MAX_QUARTER_WIDTH_LENGTH = 9;
const MAX_HALF_WIDTH_LENGTH = 13;

interface ReportTilesProps {
  children: ReactNode;
  /** The text of a value that can be long enough to need wider tiles. */
  longestValue?: string;
}

export function ReportTiles({ children, longestValue = '' }: ReportTilesProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <TileGrid
      phoneColumnCount={longestValue.length > MAX_HALF_WIDTH_LENGTH ? 1 : 2}
      columnCount={isCompact || longestValue.length > MAX_QUARTER_WIDTH_LENGTH ? 2 : 4}
    >
      {children}
    </TileGrid>
  );
}
