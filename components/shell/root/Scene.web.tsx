import { useIsFocused } from 'expo-router';
import { type CSSProperties, type ReactNode, use } from 'react';

import { ScreenActivityProvider, ScreenPreloadContext } from '@/context/ScreenActivityProvider';

/** Any other presentation sets `display: none` on the covered screen, whose list then measures every row again. */
export const stackScreenOptions = { headerShown: false, presentation: 'transparentModal' } as const;

const sceneStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

/** The browser would otherwise compute a preloaded tab's styles and layout on its first visit. */
function forceLayout(scene: HTMLDivElement | null): void {
  scene?.firstElementChild?.getBoundingClientRect();
}

/**
 * Hides a covered screen or an inactive tab, which would otherwise be painted and focusable.
 * `content-visibility` keeps its layout and scroll offsets for the next visit.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      ref={use(ScreenPreloadContext) ? forceLayout : undefined}
      style={{ ...sceneStyle, contentVisibility }}
    >
      <ScreenActivityProvider>{children}</ScreenActivityProvider>
    </div>
  );
}
