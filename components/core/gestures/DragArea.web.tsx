import { type CSSProperties, type PointerEvent, type ReactNode, useRef } from 'react';

import type { DragAreaProps, DragPoint } from './DragAreaProps';

const areaStyle: CSSProperties = { touchAction: 'none', userSelect: 'none', WebkitUserSelect: 'none' };

function getPoint({ clientX, clientY }: PointerEvent, origin: DOMRect): DragPoint {
  return { x: clientX - origin.x, y: clientY - origin.y };
}

/** Uses pointer events, which keeps Gesture Handler and Reanimated out of the initial bundle. */
export function DragArea({ listener, testID, children }: DragAreaProps): ReactNode {
  const dragRef = useRef<{ pointerId: number; origin: DOMRect }>(null);

  function startDrag(event: PointerEvent): void {
    if (dragRef.current || event.button !== 0) return;
    const origin = event.currentTarget.getBoundingClientRect();
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { pointerId: event.pointerId, origin };
    listener.onStart(getPoint(event, origin));
  }

  function continueDrag(event: PointerEvent): void {
    if (dragRef.current?.pointerId === event.pointerId)
      listener.onMove(getPoint(event, dragRef.current.origin));
  }

  function endDrag(event: PointerEvent): void {
    if (dragRef.current?.pointerId !== event.pointerId) return;
    dragRef.current = null;
    listener.onEnd();
  }

  return (
    <div
      data-testid={testID}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
      style={areaStyle}
    >
      {children}
    </div>
  );
}
