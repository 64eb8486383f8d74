import type { ReactElement } from 'react';

/** Relative to the area's top left corner at the start of the drag. */
export interface DragPoint {
  x: number;
  y: number;
}

export interface DragListener {
  onStart: (point: DragPoint) => void;
  onMove: (point: DragPoint) => void;
  onEnd: () => void;
}

export interface DragAreaProps {
  /** On a phone, it must be a stable object. */
  listener: DragListener;
  testID: string;
  /** A View with `collapsable={false}`. */
  children: ReactElement;
}
