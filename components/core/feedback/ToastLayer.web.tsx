import type { CSSProperties, ReactNode } from 'react';

function showPopover(element: HTMLDivElement | null): void {
  element?.togglePopover(true);
}

/** A popover renders in the browser's top layer, so toasts stay above open sheets and dialogs. */
export function ToastLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <div ref={showPopover} popover="manual" style={layerStyle}>
      {children}
    </div>
  );
}

const layerStyle: CSSProperties = {
  width: '100%',
  height: 0,
  margin: 0,
  padding: 0,
  border: 0,
  overflow: 'visible',
};
