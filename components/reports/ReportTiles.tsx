import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { TileGrid } from '@/components/core';

import { MIN_WIDE_DESKTOP_WIDTH, useIsCompact } from './useIsCompact';

/** The longest values that fit a quarter of the pane at `MIN_WIDE_DESKTOP_WIDTH`, and half of a phone. */
const MAX_QUARTER_WIDTH_LENGTH = 9;
const MAX_HALF_WIDTH_LENGTH = 13;
const DIGIT_WIDTH = 19;

interface ReportTilesProps {
  children: ReactNode;
  /** The text of a value that can be long enough to need wider tiles. */
  longestValue?: string;
}

export function ReportTiles({ children, longestValue = '' }: ReportTilesProps): ReactNode {
  const isCompact = useIsCompact();
  const extraTileWidth = Math.max(0, useWindowDimensions().width - MIN_WIDE_DESKTOP_WIDTH) / 4;
  const maxLength = MAX_QUARTER_WIDTH_LENGTH + extraTileWidth / DIGIT_WIDTH;
  return (
    <TileGrid
      phoneColumnCount={longestValue.length > MAX_HALF_WIDTH_LENGTH ? 1 : 2}
      columnCount={isCompact || longestValue.length > maxLength ? 2 : 4}
    >
      {children}
    </TileGrid>
  );
}
