import type { Ref } from 'react';

import type { IconName } from '@/constants';
import type { Position } from '@/domain/planning/travel';

export const BADGE_SIZE = 28;
export const DOT_SIZE = 12;
export const LINE_WIDTH = 4;
export const LINE_CASING_WIDTH = 7;

/** A badge if it has `text` or `icon`, and otherwise a dot. */
export interface MapMarker {
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  color: string;
  text?: string;
  icon?: IconName;
  isSelected?: boolean;
}

export interface MapLine {
  id: string;
  /** An encoded polyline. */
  polyline: string;
  color: string;
}

export interface MapCamera {
  /** Moves to the region that contains `framedPositions`. */
  resetView: () => void;
  /** Absent where pinching is the only convention. */
  zoomBy?: (levelCount: number) => void;
}

export interface MapContent {
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  /** The positions that the initial view contains. */
  framedPositions: readonly Position[];
  onPressMarker?: (markerId: string) => void;
  onPressMap?: (position: Position) => void;
}

export interface MapCanvasProps extends MapContent {
  /** A URL template with `{z}`, `{x}` and `{y}`, of tiles 256 points wide at double density. */
  tileUrl: string | null;
  /** The map is inside scrolling content, so the mouse wheel must not zoom it. */
  isEmbedded: boolean;
  cameraRef: Ref<MapCamera>;
}
